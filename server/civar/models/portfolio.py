from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from civar.models.base import Entity, check_length


class CertificationState(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class PortfolioItem(Entity):
    __tablename__ = "portfolio_items"
    __table_args__ = (
        check_length("title", 1, 80),
        check_length("description", 0, 1000),
        CheckConstraint("cardinality(photo_ids) <= 10", name="photo_count"),
        CheckConstraint(
            "(certification_state IS NULL) = (document_photo_id IS NULL)",
            name="certification_has_document",
        ),
        Index(None, "provider_id", "created_at", "id"),
        Index(
            "ix_portfolio_items_pending",
            "created_at",
            "id",
            postgresql_where=text("certification_state = 'pending'"),
        ),
    )

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # Null unless the item is a certification.
    certification_state: Mapped[CertificationState | None]
    document_photo_id: Mapped[UUID | None]
    hidden: Mapped[bool] = mapped_column(default=False)
