"""Every write locks the provider's profile first, which serializes the limit and `verified`."""

from functools import cache
from uuid import UUID, uuid5

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one
from civar.access.providers import is_portfolio_item_published
from civar.access.users import UserId
from civar.core.errors import InvalidFieldsError
from civar.core.parameters import PROVIDER_ID
from civar.models.photo import AttachmentType
from civar.models.portfolio import CertificationState, PortfolioItem
from civar.models.provider import ProviderProfile
from civar.models.user import User
from civar.photos.attachments import attach_photos, detach_photos
from civar.providers.listing import lock_existing_profile
from civar.providers.portfolio.errors import DOCUMENT_REQUIRED, PortfolioFullError
from civar.providers.portfolio.schemas import (
    OwnPortfolio,
    OwnPortfolioItem,
    PortfolioItemCreate,
    PortfolioItemInput,
    PublicPortfolioItem,
)
from civar.providers.portfolio.summaries import build_own_item, build_public_item

MAX_ITEM_COUNT = 20


def select_items(provider_id: UserId) -> Select[PortfolioItem]:
    return (
        select(PortfolioItem)
        .where(PortfolioItem.provider_id == provider_id)
        .order_by(PortfolioItem.created_at.desc(), PortfolioItem.id.desc())
    )


@cache
def select_published_items() -> Select[PortfolioItem]:
    return select_items(PROVIDER_ID).where(is_portfolio_item_published())


async def list_published_items(
    session: AsyncSession, *, provider_id: UUID
) -> list[PublicPortfolioItem]:
    items = await session.scalars(select_published_items(), {"provider_id": provider_id})
    return [build_public_item(item) for item in items]


async def get_own_portfolio(session: AsyncSession, *, user: User) -> OwnPortfolio:
    items = await session.scalars(select_items(user.id))
    return OwnPortfolio(
        items=[build_own_item(item) for item in items], max_item_count=MAX_ITEM_COUNT
    )


async def create_item(
    session: AsyncSession, *, user: User, values: PortfolioItemCreate
) -> OwnPortfolioItem:
    profile = await lock_existing_profile(session, user.id)
    # The id derives from `client_id`, so a retry updates the item of the first attempt.
    item_id = uuid5(user.id, values.client_id)
    item = await session.get(PortfolioItem, item_id)
    if item is None:
        item_count = select(func.count()).where(PortfolioItem.provider_id == user.id)
        if (await session.execute(item_count)).scalar_one() >= MAX_ITEM_COUNT:
            raise PortfolioFullError(limit=MAX_ITEM_COUNT)
        item = PortfolioItem(id=item_id, provider_id=user.id)
    return await save_item(session, profile, item, values)


async def update_item(
    session: AsyncSession, *, user: User, item_id: UUID, values: PortfolioItemInput
) -> OwnPortfolioItem:
    profile = await lock_existing_profile(session, user.id)
    item = await load_one(session, select_items(user.id).where(PortfolioItem.id == item_id))
    return await save_item(session, profile, item, values)


async def delete_item(session: AsyncSession, *, user: User, item_id: UUID) -> None:
    profile = await lock_existing_profile(session, user.id)
    item = await load_one(session, select_items(user.id).where(PortfolioItem.id == item_id))
    await detach_photos(session, attachment_id=item.id)
    await session.delete(item)
    await refresh_verified(session, profile)


async def save_item(
    session: AsyncSession, profile: ProviderProfile, item: PortfolioItem, values: PortfolioItemInput
) -> OwnPortfolioItem:
    if values.is_certification and values.document_url is None:
        raise InvalidFieldsError({"documentUrl": DOCUMENT_REQUIRED})
    item.title = values.title
    item.description = values.description
    item.photo_ids = values.photo_urls
    item.document_photo_id = values.document_url if values.is_certification else None
    session.add(item)
    # A save that changes nothing keeps the moderator's decision.
    if session.is_modified(item):
        item.certification_state = CertificationState.PENDING if values.is_certification else None
        await replace_photos(session, item)
        await refresh_verified(session, profile)
    return build_own_item(item)


async def replace_photos(session: AsyncSession, item: PortfolioItem) -> None:
    await detach_photos(session, attachment_id=item.id)
    document_ids = [item.document_photo_id] if item.document_photo_id else []
    for photo_ids, attachment_type, field_name in (
        (item.photo_ids, AttachmentType.PORTFOLIO_ITEM, "photoUrls"),
        (document_ids, AttachmentType.CERTIFICATION_DOCUMENT, "documentUrl"),
    ):
        await attach_photos(
            session,
            owner_id=item.provider_id,
            photo_ids=photo_ids,
            attachment_type=attachment_type,
            attachment_id=item.id,
            field_name=field_name,
        )


async def refresh_verified(session: AsyncSession, profile: ProviderProfile) -> None:
    """Recalculate `verified` after a change to an item. Lock `profile` before that change."""
    has_verified_certification = exists().where(
        PortfolioItem.provider_id == profile.user_id,
        PortfolioItem.certification_state == CertificationState.VERIFIED,
        ~PortfolioItem.hidden,
    )
    profile.verified = bool(await session.scalar(select(has_verified_certification)))
