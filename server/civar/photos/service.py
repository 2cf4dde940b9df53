import asyncio
from typing import IO
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, select

from civar.access.loading import load_one
from civar.access.rate_limits import PHOTO_LIMIT, consume_rate_limit
from civar.access.sessions import load_session_user
from civar.core.errors import NotFoundError
from civar.core.runtime import Runtime
from civar.models.photo import Photo
from civar.photos.errors import PhotoStorageError
from civar.photos.processing import ProcessedPhoto, process_photo
from civar.photos.schemas import UploadedPhoto
from civar.photos.storage import delete_photo_files, read_photo_files, write_photo_files
from civar.photos.urls import build_photo_url

DELETION_BATCH_SIZE = 500

logger = structlog.get_logger()


async def upload_photo(
    runtime: Runtime, *, auth_session_id: UUID, file: IO[bytes]
) -> UploadedPhoto:
    """Store an upload in short transactions, so that no connection is held while decoding."""
    async with runtime.database.begin() as session:
        user = await load_session_user(session, auth_session_id, is_write=True)
        await consume_rate_limit(session, PHOTO_LIMIT, user.id)
    try:
        processed_photo = await process_photo(file)
    except OSError as exception:
        # The encoder writes to the system's temporary directory.
        logger.exception("photo_write_failed")
        raise PhotoStorageError from exception
    return await store_photo(runtime, owner_id=user.id, processed_photo=processed_photo)


async def copy_photo(runtime: Runtime, *, auth_session_id: UUID, photo_id: UUID) -> UploadedPhoto:
    async with runtime.database.begin() as session:
        user = await load_session_user(session, auth_session_id, is_write=True)
        original = await load_one(session, select(Photo).filter_by(id=photo_id, owner_id=user.id))
        await consume_rate_limit(session, PHOTO_LIMIT, user.id)
    try:
        processed_photo = await asyncio.to_thread(
            read_photo_files, runtime.settings.photo_directory, original
        )
    except FileNotFoundError as exception:
        raise NotFoundError from exception
    return await store_photo(runtime, owner_id=user.id, processed_photo=processed_photo)


async def store_photo(
    runtime: Runtime, *, owner_id: UUID, processed_photo: ProcessedPhoto
) -> UploadedPhoto:
    photo = Photo(owner_id=owner_id, width=processed_photo.width, height=processed_photo.height)
    # The row comes first: after a crash or failed write, the scheduled task finds it unattached
    # and deletes its files. A file without a row would stay forever.
    async with runtime.database.begin() as session:
        session.add(photo)
    photo_directory = runtime.settings.photo_directory
    try:
        await asyncio.to_thread(write_photo_files, photo_directory, photo.id, processed_photo)
    except OSError as exception:
        logger.exception("photo_write_failed", photo_id=str(photo.id))
        raise PhotoStorageError from exception
    return UploadedPhoto(id=photo.id, url=build_photo_url(photo.id))


async def delete_photos(runtime: Runtime, *, condition: ColumnElement[bool]) -> None:
    """Delete the matching photos and their files, in batches.

    A batch's files go before its commit, so a failure leaves the rows for the next attempt.
    """
    batch = select(Photo.id).where(condition).limit(DELETION_BATCH_SIZE).with_for_update()
    deletion = delete(Photo).where(Photo.id.in_(batch)).returning(Photo.id)
    while True:
        async with runtime.database.begin() as session:
            photo_ids = (await session.scalars(deletion)).all()
            await asyncio.to_thread(delete_photo_files, runtime.settings.photo_directory, photo_ids)
        if len(photo_ids) < DELETION_BATCH_SIZE:
            return
