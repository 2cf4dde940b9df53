import asyncio
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response, UploadFile

from civar.access.photos import load_visible_photo
from civar.access.sessions import AuthSessionId, CurrentUser
from civar.core.errors import BodyTooLargeError, NotFoundError
from civar.core.middleware import MAX_PHOTO_BYTES
from civar.core.runtime import CurrentRuntime, DatabaseSession, get_runtime
from civar.models.photo import Photo
from civar.photos import service
from civar.photos.schemas import UploadedPhoto
from civar.photos.storage import PhotoSize, get_photo_path

router = APIRouter(prefix="/photos", tags=["photos"])

JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {JPEG_MEDIA_TYPE: {}}}}


async def get_visible_photo(photo_id: UUID, user: CurrentUser, session: DatabaseSession) -> Photo:
    return await load_visible_photo(session, viewer=user, photo_id=photo_id)


VisiblePhoto = Annotated[Photo, Depends(get_visible_photo)]


@router.post("", status_code=201)
async def upload_photo(
    file: UploadFile, auth_session_id: AuthSessionId, runtime: CurrentRuntime
) -> UploadedPhoto:
    """Store a JPEG or PNG. It is deleted unless it is attached to an item within 7 days."""
    if file.size and file.size > MAX_PHOTO_BYTES:
        raise BodyTooLargeError(limit="5 MB")
    return await service.upload_photo(runtime, auth_session_id=auth_session_id, file=file.file)


@router.post("/{photo_id}/copy", status_code=201)
async def copy_photo(
    photo_id: UUID, auth_session_id: AuthSessionId, runtime: CurrentRuntime
) -> UploadedPhoto:
    """Store one of the caller's photos as a new upload, which can be attached to another item."""
    return await service.copy_photo(runtime, auth_session_id=auth_session_id, photo_id=photo_id)


@router.get("/{photo_id}", response_class=Response, responses=JPEG_RESPONSES)
async def get_photo(request: Request, photo: VisiblePhoto) -> Response:
    return await build_photo_response(request, photo, PhotoSize.FULL)


@router.get("/{photo_id}/thumbnail", response_class=Response, responses=JPEG_RESPONSES)
async def get_photo_thumbnail(request: Request, photo: VisiblePhoto) -> Response:
    return await build_photo_response(request, photo, PhotoSize.THUMBNAIL)


async def build_photo_response(request: Request, photo: Photo, size: PhotoSize) -> Response:
    # A photo's content never changes, but its visibility can, so caches must revalidate.
    etag = f'"{photo.id}.{size}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    path = get_photo_path((await get_runtime(request)).settings.photo_directory, photo.id, size)
    try:
        return Response(
            await asyncio.to_thread(path.read_bytes), headers=headers, media_type=JPEG_MEDIA_TYPE
        )
    except FileNotFoundError as exception:
        raise NotFoundError from exception
