"""Users as other users see them."""

from uuid import UUID

from civar.core.schemas import Schema
from civar.models.provider import ProviderProfile
from civar.models.user import User
from civar.photos.urls import build_photo_url

# The columns that the summaries read. A list loads only these.
USER_SUMMARY_COLUMNS = (User.display_name, User.avatar_photo_id, User.deletion_requested_at)
PROFILE_SUMMARY_COLUMNS = (
    ProviderProfile.verified,
    ProviderProfile.rating_avg,
    ProviderProfile.rating_count,
)


class UserSummary(Schema):
    id: UUID
    # Null from the moment that the user requests deletion.
    display_name: str | None
    avatar_url: str | None


class ProviderSummary(UserSummary):
    verified: bool = False
    rating_avg: float | None = None
    rating_count: int = 0


def abbreviate_name(display_name: str) -> str:
    """Shorten "Ayşe Kaya" to "Ayşe K."."""
    *given_names, last_name = display_name.split()
    return f"{given_names[0]} {last_name[0]}." if given_names else last_name


def summarize_user(user: User) -> UserSummary:
    if user.deletion_requested_at:
        return UserSummary(id=user.id, display_name=None, avatar_url=None)
    return UserSummary(
        id=user.id, display_name=user.display_name, avatar_url=build_photo_url(user.avatar_photo_id)
    )


def summarize_customer(user: User) -> UserSummary:
    """Summarize a customer for anyone but the provider whom they hired."""
    summary = summarize_user(user)
    summary.display_name = summary.display_name and abbreviate_name(summary.display_name)
    return summary


def summarize_provider(user: User, profile: ProviderProfile | None) -> ProviderSummary:
    """`profile` is None after erasure, so join it with an outer join."""
    summary = ProviderSummary(**dict(summarize_user(user)))
    if profile and not user.deletion_requested_at:
        summary.verified = profile.verified
        summary.rating_avg = float(profile.rating_avg) if profile.rating_avg else None
        summary.rating_count = profile.rating_count
    return summary
