from civar.auth.tasks import TASKS as AUTH_TASKS
from civar.hiring.quote_requests.tasks import TASKS as QUOTE_REQUEST_TASKS
from civar.notifications.tasks import TASKS as NOTIFICATION_TASKS
from civar.photos.tasks import TASKS as PHOTO_TASKS
from civar.privacy.tasks import TASKS as PRIVACY_TASKS

SCHEDULED_TASKS = [
    *AUTH_TASKS,
    *PHOTO_TASKS,
    *NOTIFICATION_TASKS,
    *QUOTE_REQUEST_TASKS,
    *PRIVACY_TASKS,
]
