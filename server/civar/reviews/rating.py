from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.models.review import Review
from civar.providers.listing import lock_profile, refresh_listing

STAR_VALUES = range(1, 6)
STAR_COUNTS = select(*(func.count().filter(Review.stars == stars) for stars in STAR_VALUES))


def calculate_average(star_counts: list[int]) -> Decimal | None:
    if not any(star_counts):
        return None
    star_total = sum(stars * count for stars, count in zip(STAR_VALUES, star_counts, strict=True))
    return (Decimal(star_total) / sum(star_counts)).quantize(Decimal("0.1"), ROUND_HALF_UP)


async def recalculate_rating(session: AsyncSession, *, provider_id: UUID) -> None:
    """Call after adding, hiding or restoring a review, in the same transaction."""
    # Counting after the lock includes the reviews of every transaction that held it before.
    profile = await lock_profile(session, provider_id)
    if profile is None:
        return
    result = await session.execute(
        STAR_COUNTS.where(Review.provider_id == provider_id, ~Review.hidden)
    )
    profile.star_counts = list(result.one())
    profile.rating_count = sum(profile.star_counts)
    profile.rating_avg = calculate_average(profile.star_counts)
    refresh_listing(profile)
