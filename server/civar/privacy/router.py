from collections.abc import Iterator
from typing import IO

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from civar.access.sessions import AuthSessionId, UserInAnyStatus
from civar.accounts.schemas import Account
from civar.core.runtime import CurrentRuntime, DatabaseSession
from civar.privacy import deletion, deletion_page
from civar.privacy.export import export_account

CHUNK_SIZE_BYTES = 256 * 1024

router = APIRouter(tags=["privacy"])
router.include_router(deletion_page.router)


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk


@router.post("/me/deletion")
async def request_deletion(user: UserInAnyStatus, session: DatabaseSession) -> Account:
    return await deletion.request_deletion(session, user_id=user.id)


@router.delete("/me/deletion")
async def cancel_deletion(user: UserInAnyStatus, session: DatabaseSession) -> Account:
    return await deletion.cancel_deletion(session, user_id=user.id)


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def download_account_data(
    auth_session_id: AuthSessionId, runtime: CurrentRuntime
) -> StreamingResponse:
    archive = await export_account(runtime, auth_session_id=auth_session_id)
    return StreamingResponse(
        read_chunks(archive),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="civar-data.zip"'},
    )
