from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, false, or_, select, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.conversations import can_see_message
from civar.access.loading import load_one
from civar.access.providers import can_see_portfolio_item
from civar.access.quote_requests import can_see_lead
from civar.core.errors import NotFoundError
from civar.core.parameters import VIEWER_ID
from civar.models.conversation import Message
from civar.models.moderation import Report
from civar.models.photo import AttachmentType, Photo
from civar.models.portfolio import PortfolioItem
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role, User, UserStatus

PHOTO_BY_ID = select(Photo).where(Photo.id == bindparam("photo_id"))


def can_see_attachment(attachment_type: AttachmentType | None) -> ColumnElement[bool]:
    """Match the photos whose item the viewer, who is not the owner, may see."""
    item_id = Photo.attachment_id
    match attachment_type:
        case AttachmentType.AVATAR:
            return exists().where(User.id == item_id, User.deletion_requested_at.is_(None))
        case AttachmentType.QUOTE_REQUEST:
            return exists().where(QuoteRequest.id == item_id, can_see_lead(VIEWER_ID))
        case AttachmentType.MESSAGE:
            return exists().where(Message.id == item_id, can_see_message(VIEWER_ID))
        case AttachmentType.PORTFOLIO_ITEM:
            return exists().where(PortfolioItem.id == item_id, can_see_portfolio_item(VIEWER_ID))
        case _:
            return false()


def can_moderate(attachment_type: AttachmentType | None) -> ColumnElement[bool]:
    """Moderators see portfolios and documents, but another photo only once it is reported."""
    if attachment_type in (AttachmentType.PORTFOLIO_ITEM, AttachmentType.CERTIFICATION_DOCUMENT):
        return true()
    return exists().where(Report.photo_ids.contains(array([Photo.id])))


@cache
def select_visibility(
    attachment_type: AttachmentType | None, *, is_moderator: bool
) -> Select[bool]:
    is_visible = can_see_attachment(attachment_type)
    if is_moderator:
        is_visible = or_(is_visible, can_moderate(attachment_type))
    return PHOTO_BY_ID.with_only_columns(is_visible, maintain_column_froms=True)


async def load_visible_photo(session: AsyncSession, *, viewer: User, photo_id: UUID) -> Photo:
    parameters = {"photo_id": photo_id, "viewer_id": viewer.id}
    photo = await load_one(session, PHOTO_BY_ID, parameters)
    if photo.owner_id == viewer.id:
        return photo
    is_moderator = Role.MODERATOR in viewer.roles and viewer.status is UserStatus.ACTIVE
    statement = select_visibility(photo.attachment_type, is_moderator=is_moderator)
    if not await session.scalar(statement, parameters):
        raise NotFoundError
    return photo
