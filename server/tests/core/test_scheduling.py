from datetime import timedelta

from civar.core.scheduling import ScheduledTask, run_task


def test_task_is_skipped_while_another_run_holds_its_lock(server):
    runs = []

    async def start_second_run(runtime):
        runs.append("run")
        if len(runs) == 1:
            await run_task(runtime, task)

    task = ScheduledTask(start_second_run, timedelta(hours=1))

    server.client.portal.call(run_task, server.runtime, task)

    assert runs == ["run"]
