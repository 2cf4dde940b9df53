from civar.auth.tasks import TASKS as AUTH_TASKS

SCHEDULED_TASKS = [
    *AUTH_TASKS,
]
