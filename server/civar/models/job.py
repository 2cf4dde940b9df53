from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from civar.models.base import Entity, check_distinct, check_length, check_price
from civar.models.quote import PriceType
from civar.models.user import User


class JobState(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class Job(Entity):
    __tablename__ = "jobs"
    __table_args__ = (
        check_distinct("customer_id", "provider_id"),
        check_price("initial_price_try"),
        check_price("agreed_price_try"),
        check_price("paid_price_try"),
        CheckConstraint(
            "(state = 'completed') = (completed_at IS NOT NULL)", name="completion_time"
        ),
        UniqueConstraint("customer_id", "client_id"),
        Index(None, "customer_id", "is_active", "created_at", "id"),
        Index(None, "provider_id", "is_active", "created_at", "id"),
        Index(
            "uq_jobs_active_direct",
            "customer_id",
            "provider_id",
            unique=True,
            postgresql_where=text("is_direct AND state = 'active'"),
        ),
        Index(
            "ix_jobs_price_guide",
            "service_id",
            "province",
            "completed_at",
            postgresql_where=text("state = 'completed'"),
        ),
    )

    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("quote_requests.id", ondelete="SET NULL"), unique=True
    )
    quote_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("quotes.id", ondelete="SET NULL"), unique=True
    )
    is_direct: Mapped[bool] = mapped_column(default=False)
    client_id: Mapped[str | None]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"))
    state: Mapped[JobState] = mapped_column(default=JobState.ACTIVE)
    # The first sort key of job lists.
    is_active: Mapped[bool] = mapped_column(
        Computed("state = 'active'", persisted=True), deferred=True
    )

    # A copy of the accepted terms.
    initial_price_try: Mapped[int | None]
    price_type: Mapped[PriceType | None]
    includes_materials: Mapped[bool | None]
    duration_text: Mapped[str | None]
    quote_message: Mapped[str | None]

    agreed_price_try: Mapped[int | None]
    paid_price_try: Mapped[int | None]
    address: Mapped[str | None]
    province: Mapped[str | None]
    district: Mapped[str | None]
    appointment_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    cancelled_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancellation_reason: Mapped[str | None]

    customer: Mapped[User] = relationship(foreign_keys=customer_id, lazy="raise")
    provider: Mapped[User] = relationship(foreign_keys=provider_id, lazy="raise")


class PriceChangeState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    REPLACED = "replaced"
    LAPSED = "lapsed"


class PriceChange(Entity):
    __tablename__ = "price_changes"
    __table_args__ = (
        check_price("price_try"),
        check_length("reason", 0, 500),
        UniqueConstraint("job_id", "number"),
        Index(
            "uq_price_changes_pending",
            "job_id",
            unique=True,
            postgresql_where=text("state = 'pending'"),
        ),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    # The position in the job's history, from 1.
    number: Mapped[int]
    previous_price_try: Mapped[int | None]
    # The new total.
    price_try: Mapped[int]
    reason: Mapped[str]
    state: Mapped[PriceChangeState] = mapped_column(default=PriceChangeState.PENDING)
