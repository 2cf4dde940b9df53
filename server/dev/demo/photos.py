from functools import cache
from pathlib import Path
from uuid import UUID, uuid4

from civar.models.photo import AttachmentType, Photo
from civar.models.user import User
from civar.photos.processing import ProcessedPhoto, convert_photo
from civar.photos.storage import PhotoSize, get_photo_path
from dev.demo.context import DemoContext


@cache
def load_image(path: Path) -> ProcessedPhoto:
    with path.open("rb") as file:
        return convert_photo(file)


def add_photo(context: DemoContext, owner: User, image: ProcessedPhoto) -> Photo:
    """Store `image` as an unattached upload. `owner` must have been flushed."""
    photo = Photo(id=uuid4(), owner_id=owner.id, width=image.width, height=image.height)
    context.session.add(photo)
    # `write_photo_files` syncs each file to disk, which is too slow for a thousand photos.
    for size, content in ((PhotoSize.FULL, image.full), (PhotoSize.THUMBNAIL, image.thumbnail)):
        path = get_photo_path(context.runtime.settings.photo_directory, photo.id, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    return photo


def add_attached_photo(
    context: DemoContext,
    owner: User,
    image: ProcessedPhoto,
    attachment_type: AttachmentType,
    attachment_id: UUID,
) -> UUID:
    photo = add_photo(context, owner, image)
    photo.attachment_type, photo.attachment_id = attachment_type, attachment_id
    return photo.id
