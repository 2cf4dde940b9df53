from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from civar.core.clock import get_now
from civar.core.lifecycle import Actor, Lifecycle
from civar.models.job import Job
from civar.models.job import JobState as State

REVIEW_PERIOD = timedelta(days=60)


class JobAction(StrEnum):
    SET_APPOINTMENT = "setAppointment"
    REQUEST_PRICE_CHANGE = "requestPriceChange"
    COMPLETE = "complete"
    CANCEL = "cancel"
    REVIEW = "review"
    SET_PAID_PRICE = "setPaidPrice"
    HIRE_AGAIN = "hireAgain"
    REPOST = "repost"


JOB_LIFECYCLE = Lifecycle(
    {
        (State.ACTIVE, JobAction.SET_APPOINTMENT, Actor.CUSTOMER): State.ACTIVE,
        (State.ACTIVE, JobAction.SET_APPOINTMENT, Actor.PROVIDER): State.ACTIVE,
        (State.ACTIVE, JobAction.REQUEST_PRICE_CHANGE, Actor.PROVIDER): State.ACTIVE,
        (State.ACTIVE, JobAction.COMPLETE, Actor.CUSTOMER): State.COMPLETED,
        (State.ACTIVE, JobAction.COMPLETE, Actor.PROVIDER): State.COMPLETED,
        (State.ACTIVE, JobAction.CANCEL, Actor.CUSTOMER): State.CANCELLED,
        (State.ACTIVE, JobAction.CANCEL, Actor.PROVIDER): State.CANCELLED,
        (State.COMPLETED, JobAction.REVIEW, Actor.CUSTOMER): State.COMPLETED,
        (State.COMPLETED, JobAction.SET_PAID_PRICE, Actor.CUSTOMER): State.COMPLETED,
        # These two create a new job or request and leave this job as it is.
        (State.COMPLETED, JobAction.HIRE_AGAIN, Actor.CUSTOMER): State.COMPLETED,
        (State.CANCELLED, JobAction.REPOST, Actor.CUSTOMER): State.CANCELLED,
    }
)


def get_actor(job: Job, user_id: UUID) -> Actor:
    return Actor.CUSTOMER if user_id == job.customer_id else Actor.PROVIDER


def apply_action(job: Job, action: JobAction, user_id: UUID) -> None:
    job.state = JOB_LIFECYCLE.get_next_state(job.state, action, get_actor(job, user_id))


def get_review_deadline(job: Job) -> datetime | None:
    return job.completed_at + REVIEW_PERIOD if job.completed_at else None


def is_review_period_over(job: Job) -> bool:
    deadline = get_review_deadline(job)
    return deadline is not None and get_now() > deadline


def get_allowed_actions(
    job: Job, actor: Actor, *, is_reviewed: bool, is_counterpart_reachable: bool
) -> list[JobAction]:
    """`job.provider` must be loaded."""
    accepts_feedback = not (is_review_period_over(job) or job.provider.erased_at)
    preconditions = {
        JobAction.SET_APPOINTMENT: is_counterpart_reachable,
        JobAction.REQUEST_PRICE_CHANGE: is_counterpart_reachable,
        JobAction.HIRE_AGAIN: is_counterpart_reachable,
        JobAction.REVIEW: accepts_feedback and not is_reviewed,
        JobAction.SET_PAID_PRICE: accepts_feedback,
    }
    actions = JOB_LIFECYCLE.get_allowed_actions(job.state, actor)
    return [action for action in actions if preconditions.get(action, True)]
