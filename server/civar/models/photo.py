from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from civar.models.base import Entity


class AttachmentType(StrEnum):
    AVATAR = "avatar"
    QUOTE_REQUEST = "quoteRequest"
    MESSAGE = "message"
    PORTFOLIO_ITEM = "portfolioItem"
    CERTIFICATION_DOCUMENT = "certificationDocument"


class Photo(Entity):
    """An upload. The item that it is attached to decides who may see it."""

    __tablename__ = "photos"
    __table_args__ = (
        CheckConstraint(
            "(attachment_type IS NULL) = (attachment_id IS NULL)", name="complete_attachment"
        ),
        Index("ix_photos_unattached", "created_at", postgresql_where=text("attachment_id IS NULL")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    width: Mapped[int]
    height: Mapped[int]
    attachment_type: Mapped[AttachmentType | None]
    attachment_id: Mapped[UUID | None] = mapped_column(index=True)
