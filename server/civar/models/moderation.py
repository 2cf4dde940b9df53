from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from civar.models.base import Entity, check_distinct


class TargetType(StrEnum):
    REVIEW = "review"
    REPLY = "reply"
    MESSAGE = "message"
    PORTFOLIO = "portfolio"
    USER = "user"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (
        check_distinct("reporter_id", "reported_user_id"),
        Index(
            "uq_reports_open",
            "target_id",
            "target_type",
            "reporter_id",
            unique=True,
            postgresql_where=text("state = 'open'"),
        ),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    reason: Mapped[str]
    snapshot: Mapped[dict[str, Any]]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
