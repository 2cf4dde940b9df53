"""Periodic work. Every worker schedules every task; an advisory lock lets one run at a time."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from civar.core.clock import get_now
from civar.core.logs import log_operation
from civar.core.runtime import Runtime

FIRST_RUN_DELAY = timedelta(seconds=30)

logger = structlog.get_logger()


@dataclass(frozen=True)
class ScheduledTask:
    """`run` must be idempotent. It opens its own transactions, one for each bounded batch."""

    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta


async def run_task(runtime: Runtime, task: ScheduledTask) -> None:
    task_name = task.run.__name__
    with log_operation("scheduled_task", task_name=task_name) as fields:
        try:
            async with runtime.database.begin() as lock_session:
                lock = func.pg_try_advisory_xact_lock(func.hashtext(task_name))
                fields["has_lock"] = await lock_session.scalar(select(lock))
                if fields["has_lock"]:
                    await task.run(runtime)
        except Exception:
            logger.exception("scheduled_task_failed", task_name=task_name)


def create_scheduler(runtime: Runtime, tasks: Iterable[ScheduledTask]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for index, task in enumerate(tasks):
        scheduler.add_job(
            run_task,
            "interval",
            args=(runtime, task),
            seconds=task.interval.total_seconds(),
            # Tasks also run after each start, staggered so that they do not fill the pool.
            next_run_time=get_now() + FIRST_RUN_DELAY + timedelta(seconds=5 * index),
            misfire_grace_time=None,
        )
    return scheduler
