from collections.abc import Awaitable, Callable

from sqlalchemy import exists, select

from civar.core.runtime import Runtime
from civar.models.user import User
from dev.demo.accounts import DEMO_ACCOUNTS, DEMO_DOMAIN
from dev.demo.chats import create_chats
from dev.demo.context import DemoContext
from dev.demo.job_history import create_job_history
from dev.demo.jobs import create_jobs
from dev.demo.moderation import create_moderation_data
from dev.demo.notifications import mark_older_notifications_read
from dev.demo.people import create_avatars, create_customers
from dev.demo.portfolios import create_portfolios
from dev.demo.providers import create_providers
from dev.demo.quote_requests import create_quote_requests
from dev.demo.quotes import create_quotes
from dev.demo.search import create_favorites


async def create_accounts(context: DemoContext) -> None:
    for account in DEMO_ACCOUNTS:
        context.add_user(account)


# Each step uses the rows of the steps before it.
STEPS: list[Callable[[DemoContext], Awaitable[None]]] = [
    create_accounts,
    create_customers,
    create_providers,
    create_avatars,
    create_portfolios,
    create_job_history,
    create_jobs,
    create_quote_requests,
    create_quotes,
    create_chats,
    create_favorites,
    create_moderation_data,
    mark_older_notifications_read,
]


async def load_demo_data(runtime: Runtime) -> None:
    """Load the demo data through the product's services, unless it is already there."""
    async with runtime.database.begin() as session:
        is_demo_user = User.auth_subject.endswith(f"@{DEMO_DOMAIN}")
        if not await session.scalar(select(exists().where(is_demo_user))):
            print("Loading demo data...", flush=True)
            context = DemoContext(runtime, session)
            for step in STEPS:
                await step(context)
                await session.flush()
    # The server runs on another event loop, which needs its own connections.
    await runtime.database.engine.dispose()
