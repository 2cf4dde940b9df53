from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.errors import InvalidFieldsError
from civar.models.photo import AttachmentType, Photo
from civar.photos.urls import PHOTO_UNAVAILABLE


class PhotoUnavailableError(InvalidFieldsError):
    """A photo has expired, belongs to another user, or is attached to another item."""

    code = "photo_unavailable"
    user_message = PHOTO_UNAVAILABLE


async def attach_photos(
    session: AsyncSession,
    *,
    owner_id: UUID,
    photo_ids: Sequence[UUID],
    attachment_type: AttachmentType,
    attachment_id: UUID,
    field_name: str,
) -> None:
    """Attach `photo_ids` to one item, or raise an error for the input field `field_name`."""
    if not photo_ids:
        return
    is_already_attached = and_(
        Photo.attachment_type == attachment_type, Photo.attachment_id == attachment_id
    )
    attached_ids = await session.scalars(
        update(Photo)
        .where(
            Photo.id.in_(photo_ids),
            Photo.owner_id == owner_id,
            or_(Photo.attachment_id.is_(None), is_already_attached),
        )
        .values(attachment_type=attachment_type, attachment_id=attachment_id)
        .returning(Photo.id)
    )
    if len(attached_ids.all()) != len(photo_ids):
        raise PhotoUnavailableError({field_name: PHOTO_UNAVAILABLE})


async def detach_photos(session: AsyncSession, *, attachment_id: UUID) -> None:
    """Detach every photo of an item, before an edit attaches its new set or it is deleted.

    A detached photo is visible to its owner alone, until the scheduled task deletes it.
    """
    await session.execute(
        update(Photo)
        .where(Photo.attachment_id == attachment_id)
        .values(attachment_type=None, attachment_id=None)
    )
