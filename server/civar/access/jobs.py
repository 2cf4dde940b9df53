from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, or_, select

from civar.access.users import UserId
from civar.models.job import Job


def is_job_party(user_id: UserId) -> ColumnElement[bool]:
    return or_(Job.customer_id == user_id, Job.provider_id == user_id)


def select_own_job(user_id: UserId, job_id: SQLColumnExpression[UUID]) -> Select[Job]:
    return select(Job).where(Job.id == job_id, is_job_party(user_id))
