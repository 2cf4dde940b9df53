from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from civar.models.base import Entity, check_length, check_range
from civar.models.user import User


class Review(Entity):
    __tablename__ = "reviews"
    __table_args__ = (
        check_range("stars", 1, 5),
        check_length("text", 1, 1000),
        check_length("reply_text", 1, 1000),
        Index(None, "provider_id", "created_at", "id"),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), unique=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"))
    stars: Mapped[int]
    text: Mapped[str | None]
    hidden: Mapped[bool] = mapped_column(default=False)
    reply_text: Mapped[str | None]
    replied_at: Mapped[datetime | None]
    reply_hidden: Mapped[bool] = mapped_column(default=False)

    customer: Mapped[User] = relationship(foreign_keys=customer_id, lazy="raise")
