from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.jobs import is_job_party
from civar.models.job import Job
from civar.models.notification import NotificationType
from civar.models.user import Role, User
from civar.notifications.delivery import notify_users


async def notify_counterpart(
    session: AsyncSession, job: Job, actor: User, notification_type: NotificationType
) -> None:
    is_customer = actor.id == job.customer_id
    await notify_users(
        session,
        user_ids=[job.provider_id if is_customer else job.customer_id],
        notification_type=notification_type,
        role=Role.PROVIDER if is_customer else Role.CUSTOMER,
        target_id=job.id,
        actor=actor,
        service_id=job.service_id,
    )


async def notify_of_suspension(session: AsyncSession, *, user: User) -> None:
    """Tell the other party of each of `user`'s active jobs that `user` is suspended."""
    jobs = await session.scalars(select(Job).where(is_job_party(user.id), Job.is_active))
    for job in jobs.all():
        await notify_counterpart(session, job, user, NotificationType.COUNTERPART_SUSPENDED)
