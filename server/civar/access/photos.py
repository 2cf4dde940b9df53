from uuid import UUID

from sqlalchemy import ColumnElement, exists, false, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.conversations import can_see_message
from civar.access.loading import load_one
from civar.access.providers import can_see_portfolio_item
from civar.access.quote_requests import can_see_lead
from civar.core.errors import NotFoundError
from civar.models.conversation import Message
from civar.models.moderation import Report
from civar.models.photo import AttachmentType, Photo
from civar.models.portfolio import PortfolioItem
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role, User, UserStatus


def can_see_attachment(viewer: User, photo: Photo) -> ColumnElement[bool]:
    """Match if `viewer`, who is not the owner, may see the item that `photo` is attached to."""
    item_id = photo.attachment_id
    match photo.attachment_type:
        case AttachmentType.AVATAR:
            return exists().where(User.id == item_id, User.deletion_requested_at.is_(None))
        case AttachmentType.QUOTE_REQUEST:
            return exists().where(QuoteRequest.id == item_id, can_see_lead(viewer.id))
        case AttachmentType.MESSAGE:
            return exists().where(Message.id == item_id, can_see_message(viewer.id))
        case AttachmentType.PORTFOLIO_ITEM:
            return exists().where(PortfolioItem.id == item_id, can_see_portfolio_item(viewer.id))
        case _:
            return false()


def can_moderate(photo: Photo) -> ColumnElement[bool]:
    """Moderators see portfolios and documents, but another photo only once it is reported."""
    portfolio_types = (AttachmentType.PORTFOLIO_ITEM, AttachmentType.CERTIFICATION_DOCUMENT)
    if photo.attachment_type in portfolio_types:
        return true()
    return exists().where(Report.photo_ids.contains([photo.id]))


async def load_visible_photo(session: AsyncSession, *, viewer: User, photo_id: UUID) -> Photo:
    photo = await load_one(session, select(Photo).where(Photo.id == photo_id))
    if photo.owner_id == viewer.id:
        return photo
    is_visible = can_see_attachment(viewer, photo)
    if Role.MODERATOR in viewer.roles and viewer.status is UserStatus.ACTIVE:
        is_visible = or_(is_visible, can_moderate(photo))
    if not await session.scalar(select(is_visible)):
        raise NotFoundError
    return photo
