from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import REAL, ForeignKey, Index, Integer, Numeric, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from civar.core.clock import get_now
from civar.models.base import Model, check_distinct, check_length, check_range
from civar.models.cube import Cube
from civar.models.user import User


class ProviderProfile(Model):
    __tablename__ = "provider_profiles"
    __table_args__ = (
        check_length("bio", 0, 2000),
        check_range("radius_km", 1, 100),
        check_range("experience_years", 0, 70),
        check_range("rating_avg", 1, 5),
        Index(
            "ix_provider_profiles_search",
            "search_position",
            "catalog_numbers",
            "search_rating",
            "available_now",
            postgresql_using="gist",
            # 384 signature bits: one for each catalog number, so the index has no false matches.
            postgresql_ops={"catalog_numbers": "gist__intbig_ops (siglen = 48)"},
            postgresql_where=text("is_listed"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    bio: Mapped[str] = mapped_column(default="")
    experience_years: Mapped[int | None]
    phone: Mapped[str | None]
    show_phone: Mapped[bool] = mapped_column(default=False)
    base_lat: Mapped[float]
    base_lng: Mapped[float]
    base_address: Mapped[str]
    province: Mapped[str]
    district: Mapped[str]
    radius_km: Mapped[int]
    available_now: Mapped[bool] = mapped_column(default=False)
    weekly_hours: Mapped[dict[str, Any]] = mapped_column(default=dict)
    is_paused: Mapped[bool] = mapped_column(default=False)

    # Derived from certifications, reviews and jobs, in the transaction that changes them.
    verified: Mapped[bool] = mapped_column(default=False)
    rating_avg: Mapped[Decimal | None] = mapped_column(Numeric(2, 1))
    rating_count: Mapped[int] = mapped_column(default=0)
    star_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=lambda: [0] * 5)
    completed_job_count: Mapped[int] = mapped_column(default=0)
    price_adherence_rate: Mapped[float | None]
    cancellation_rate: Mapped[float | None]

    # Derived by `providers.listing.refresh_listing`.
    public_lat: Mapped[float]
    public_lng: Mapped[float]
    search_position: Mapped[Any] = mapped_column(Cube, nullable=False, deferred=True)
    catalog_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    search_rating: Mapped[float] = mapped_column(REAL, default=0)
    is_listed: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    services: Mapped[list["ProviderService"]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by="ProviderService.sort_order"
    )


class ProviderService(Model):
    __tablename__ = "provider_services"
    __table_args__ = (check_length("price_hint", 0, 60),)

    provider_id: Mapped[UUID] = mapped_column(
        ForeignKey("provider_profiles.user_id", ondelete="CASCADE"), primary_key=True
    )
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"), primary_key=True)
    price_hint: Mapped[str] = mapped_column(default="")
    sort_order: Mapped[int]


class Favorite(Model):
    __tablename__ = "favorites"
    __table_args__ = (check_distinct("customer_id", "provider_id"),)

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
