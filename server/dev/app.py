"""The development app: the product with fake mail, and routes for demo and test sign-ins."""

from ipaddress import ip_address
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Request
from fastapi.datastructures import URL
from pydantic import SecretStr

from civar.app import Adapters, create_app
from civar.auth.codes import ClientAddress
from civar.auth.schemas import EmailAddress
from civar.core.errors import NotFoundError
from civar.core.pagination import Items
from civar.core.scheduling import ScheduledTask
from civar.core.settings import Settings
from dev.demo.accounts import DEMO_ACCOUNTS, DemoAccount, is_demo_email
from dev.fakes import InMemoryCodeStore, MailSink

LOCAL_HOST_NAMES = ("localhost", "127.0.0.1", "::1")


def build_dev_settings(*, database_url: str, secret_key: str, photo_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(secret_key),
        photo_directory=photo_directory,
        operator_name="Civar (demo)",
        support_email="support@example.com",
        redis_url=None,
        cors_origins=["*"],
    )


def is_local_client(request: Request, client_address: str) -> bool:
    """A page from another site is not local, although the developer's browser fetches for it."""
    origin = URL(request.headers.get("origin", "http://localhost"))
    return ip_address(client_address).is_loopback and origin.hostname in LOCAL_HOST_NAMES


def create_dev_router(settings: Settings, mail_sink: MailSink, *, has_demo_data: bool) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail/last-code")
    async def get_last_code(
        email: Annotated[EmailAddress, Query()], request: Request, client_address: ClientAddress
    ) -> dict[str, str]:
        code = mail_sink.find_last_code(email)
        if code is None or not (is_demo_email(email) or is_local_client(request, client_address)):
            raise NotFoundError
        return {"code": code}

    @router.get("/demo-accounts")
    async def list_demo_accounts() -> Items[DemoAccount]:
        return Items(items=DEMO_ACCOUNTS if has_demo_data else [])

    @router.get("/database")
    async def get_database(request: Request, client_address: ClientAddress) -> dict[str, str]:
        """Browser tests run `civar` commands against the temporary database."""
        if not is_local_client(request, client_address):
            raise NotFoundError
        return {"url": settings.database_url}

    return router


def create_dev_app(
    settings: Settings, tasks: list[ScheduledTask], *, has_demo_data: bool
) -> FastAPI:
    mail_sink = MailSink()
    app = create_app(settings, Adapters(mailer=mail_sink, code_store=InMemoryCodeStore()), tasks)
    app.include_router(create_dev_router(settings, mail_sink, has_demo_data=has_demo_data))
    return app
