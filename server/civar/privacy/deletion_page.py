"""A web page for requesting deletion without the app, which Google Play requires."""

from typing import Annotated, Any

from fastapi import APIRouter, Depends, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from pydantic import ValidationError

from civar.auth.codes import ClientAddress, CurrentCodeService
from civar.auth.errors import CodeIncorrectError, CodeResendTooSoonError
from civar.auth.schemas import CodeRequest, CodeVerification
from civar.core.clock import ISTANBUL
from civar.core.errors import AppError
from civar.core.localization import Locale
from civar.core.runtime import CurrentLocale, CurrentRuntime
from civar.core.validation import describe_error
from civar.privacy.deletion import request_deletion_by_email

TEMPLATE = Environment(loader=PackageLoader("civar.privacy"), autoescape=True).get_template(
    "deletion.html"
)
HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; "
    "form-action 'self'; frame-ancestors 'none'",
}

router = APIRouter(prefix="/delete-account", include_in_schema=False)


class PageRenderer:
    def __init__(
        self, runtime: CurrentRuntime, locale: CurrentLocale, lang: Locale | None = None
    ) -> None:
        self.settings = runtime.settings
        self.locale = lang or locale

    def render(self, step: str, *, status_code: int = 200, **values: Any) -> HTMLResponse:
        html = TEMPLATE.render(
            step=step,
            locale=self.locale,
            operator_name=self.settings.operator_name,
            support_email=self.settings.support_email,
            **values,
        )
        return HTMLResponse(html, status_code, HEADERS)

    def render_error(
        self, step: str, error: AppError | ValidationError, email: str
    ) -> HTMLResponse:
        if isinstance(error, AppError):
            status_code, message = error.status_code, error.build_body(self.locale).message
        else:
            status_code, message = 422, describe_error(error.errors()[0]).translate(self.locale)
        return self.render(step, status_code=status_code, email=email, error=message)


Renderer = Annotated[PageRenderer, Depends()]
FormText = Annotated[str, Form()]


@router.get("")
async def show_deletion_page(renderer: Renderer) -> HTMLResponse:
    return renderer.render("email")


@router.post("")
async def send_deletion_code(
    renderer: Renderer,
    code_service: CurrentCodeService,
    client_address: ClientAddress,
    email: FormText = "",
) -> HTMLResponse:
    try:
        body = CodeRequest(email=email)
        await code_service.send_code(
            email=body.email, locale=renderer.locale, client_address=client_address
        )
    except CodeResendTooSoonError as error:
        return renderer.render_error("code", error, email)
    except (AppError, ValidationError) as error:
        return renderer.render_error("email", error, email)
    return renderer.render("code", email=body.email)


@router.post("/confirm")
async def confirm_deletion(
    renderer: Renderer,
    runtime: CurrentRuntime,
    code_service: CurrentCodeService,
    email: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        body = CodeVerification(email=email, code=code)
        await code_service.consume_code(email=body.email, code=body.code)
    except (CodeIncorrectError, ValidationError) as error:
        return renderer.render_error("code", error, email)
    except AppError as error:
        return renderer.render_error("email", error, email)

    async with runtime.database.begin() as session:
        account = await request_deletion_by_email(session, email=body.email)
    if account is None or account.erasure_at is None:
        return renderer.render("no_account", email=body.email)
    return renderer.render("requested", erasure_at=account.erasure_at.astimezone(ISTANBUL))
