"""The process-wide resources, and the route parameters that supply them."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.database import Database
from civar.core.localization import Locale, parse_accept_language
from civar.core.mail import Mailer
from civar.core.settings import Settings


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    database: Database
    mailer: Mailer


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = (await get_runtime(request)).database
    async with database.read() if request.method == "GET" else database.begin() as session:
        yield session


async def get_locale(request: Request) -> Locale:
    return parse_accept_language(request.headers.get("accept-language"))


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
CurrentLocale = Annotated[Locale, Depends(get_locale)]
# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
