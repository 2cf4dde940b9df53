from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from typing import Any

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from civar.catalog.entries import ServiceEntry, derive_id
from civar.catalog.loader import get_catalog
from civar.core.clock import get_now
from civar.core.runtime import Runtime
from civar.models.user import Role, User
from civar.system.terms import TERMS_VERSION
from dev.demo.accounts import DemoAccount

# Older than every demo profile, job and review.
MIN_ACCOUNT_AGE = timedelta(days=900)


@dataclass
class DemoContext:
    """What the steps of the demo data share. They all run in one transaction."""

    runtime: Runtime
    session: AsyncSession
    random: Random = field(default_factory=lambda: Random(34))
    start_time: datetime = field(default_factory=get_now)
    users_by_email: dict[str, User] = field(default_factory=dict)

    def add_user(self, account: DemoAccount) -> User:
        is_moderator = account.role is Role.MODERATOR
        user = User(
            created_at=self.start_time - MIN_ACCOUNT_AGE - timedelta(days=len(self.users_by_email)),
            auth_subject=account.email,
            display_name=account.display_name,
            roles=[Role.CUSTOMER.value, account.role.value]
            if is_moderator
            else [account.role.value],
            terms_version=TERMS_VERSION,
            terms_accepted_at=get_now(),
            emails_enabled=False,
        )
        self.session.add(user)
        self.users_by_email[account.email] = user
        return user

    def get_user(self, account: DemoAccount) -> User:
        return self.users_by_email[account.email]

    def list_users(self, role: Role) -> list[User]:
        return [user for user in self.users_by_email.values() if role in user.roles]

    def set_clock_back(self, **duration: float) -> AbstractContextManager[Any]:
        """Set the clock back by `timedelta(**duration)`. Flush before leaving the block."""
        return time_machine.travel(self.start_time - timedelta(**duration))


def get_service(slug: str) -> ServiceEntry:
    return get_catalog().services[derive_id("service", slug)]
