from fastapi import APIRouter, status

from civar.access.sessions import AuthSessionId, UserInAnyStatus
from civar.auth import service
from civar.auth.codes import ClientAddress, CurrentCodeService
from civar.auth.schemas import CodeReceipt, CodeRequest, CodeVerification, SignInResult
from civar.core.runtime import CurrentLocale, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def send_code(
    body: CodeRequest,
    code_service: CurrentCodeService,
    locale: CurrentLocale,
    client_address: ClientAddress,
) -> CodeReceipt:
    resend_available_at = await code_service.send_code(
        email=body.email, locale=locale, client_address=client_address
    )
    return CodeReceipt(resend_available_at=resend_available_at)


@router.post("/verify")
async def verify_code(
    verification: CodeVerification,
    code_service: CurrentCodeService,
    locale: CurrentLocale,
    session: DatabaseSession,
) -> SignInResult:
    return await service.sign_in(
        session, code_service=code_service, verification=verification, locale=locale
    )


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(
    user: UserInAnyStatus, auth_session_id: AuthSessionId, session: DatabaseSession
) -> None:
    await service.sign_out(session, user=user, auth_session_id=auth_session_id)
