from functools import cache
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from civar.access.loading import load_one
from civar.access.providers import select_visible_provider
from civar.access.users import OwnAccountError, is_reachable
from civar.core.pagination import Items, Page, PagedQuery
from civar.core.parameters import VIEWER_ID
from civar.models.provider import Favorite, ProviderProfile
from civar.search.errors import MAX_FAVORITE_COUNT, FavoriteLimitError
from civar.search.listings import PROFILE_COLUMNS, build_listing, select_listings
from civar.search.schemas import ProviderListing, SearchCenter


@cache
def select_favorite_ids() -> Select[UUID]:
    """An unreachable provider's row is kept, so the favorite returns after an unblock."""
    return select(Favorite.provider_id).where(
        Favorite.customer_id == VIEWER_ID, is_reachable(Favorite.provider_id, VIEWER_ID)
    )


async def list_favorite_ids(session: AsyncSession, *, customer_id: UUID) -> Items[UUID]:
    favorite_ids = await session.scalars(select_favorite_ids(), {"viewer_id": customer_id})
    return Items[UUID](items=list(favorite_ids))


@cache
def build_list_query() -> PagedQuery:
    profiles = (
        select_favorite_ids()
        .with_only_columns(*PROFILE_COLUMNS, Favorite.created_at)
        .join_from(Favorite, ProviderProfile, ProviderProfile.user_id == Favorite.provider_id)
        .subquery("favorite_profiles")
    )
    listings = select_listings(profiles)
    return PagedQuery(
        listings.with_only_columns(Bundle("listing", *listings.selected_columns)),
        sort_keys=(profiles.c.created_at, profiles.c.user_id),
    )


async def list_favorites(
    session: AsyncSession, *, customer_id: UUID, center: SearchCenter, cursor: str | None
) -> Page[ProviderListing]:
    return await build_list_query().fetch_page(
        session,
        {"viewer_id": customer_id},
        cursor=cursor,
        build_item=lambda row: build_listing(row, center),
    )


async def add_favorite(session: AsyncSession, *, customer_id: UUID, provider_id: UUID) -> None:
    if provider_id == customer_id:
        raise OwnAccountError
    await load_one(session, select_visible_provider(customer_id, provider_id))
    favorite_ids = (await list_favorite_ids(session, customer_id=customer_id)).items
    if provider_id not in favorite_ids and len(favorite_ids) >= MAX_FAVORITE_COUNT:
        raise FavoriteLimitError
    await session.execute(
        insert(Favorite)
        .values(customer_id=customer_id, provider_id=provider_id)
        .on_conflict_do_nothing()
    )


async def remove_favorite(session: AsyncSession, *, customer_id: UUID, provider_id: UUID) -> None:
    await session.execute(
        delete(Favorite).where(
            Favorite.customer_id == customer_id, Favorite.provider_id == provider_id
        )
    )
