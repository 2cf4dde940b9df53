"""Photo files on disk. These functions block, so async code calls them in a thread."""

import os
from collections.abc import Iterable
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from civar.models.photo import Photo
from civar.photos.processing import ProcessedPhoto

PARTIAL_SUFFIX = ".partial"


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_photo_path(photo_directory: Path, photo_id: UUID, size: PhotoSize) -> Path:
    # The 256 subdirectories keep each directory listing small.
    return photo_directory / photo_id.hex[:2] / f"{photo_id}.{size}.jpg"


def read_photo_files(photo_directory: Path, photo: Photo) -> ProcessedPhoto:
    return ProcessedPhoto(
        full=get_photo_path(photo_directory, photo.id, PhotoSize.FULL).read_bytes(),
        thumbnail=get_photo_path(photo_directory, photo.id, PhotoSize.THUMBNAIL).read_bytes(),
        width=photo.width,
        height=photo.height,
    )


def write_photo_files(photo_directory: Path, photo_id: UUID, photo: ProcessedPhoto) -> None:
    for size, content in ((PhotoSize.FULL, photo.full), (PhotoSize.THUMBNAIL, photo.thumbnail)):
        write_atomically(get_photo_path(photo_directory, photo_id, size), content)


def delete_photo_files(photo_directory: Path, photo_ids: Iterable[UUID]) -> None:
    for photo_id in photo_ids:
        for size in PhotoSize:
            path = get_photo_path(photo_directory, photo_id, size)
            path.unlink(missing_ok=True)
            path.with_suffix(PARTIAL_SUFFIX).unlink(missing_ok=True)


def write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    partial_path = path.with_suffix(PARTIAL_SUFFIX)
    with partial_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    partial_path.replace(path)
    sync_directory(path.parent)


def sync_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
