"""The demo accounts. Every person in the demo data is invented."""

from civar.core.schemas import Schema
from civar.models.user import Role

DEMO_DOMAIN = "demo.example.com"


class DemoAccount(Schema):
    email: str
    display_name: str
    role: Role


DEMO_CUSTOMER = DemoAccount(
    email=f"customer@{DEMO_DOMAIN}", display_name="Ayşe Kaya", role=Role.CUSTOMER
)
DEMO_PROVIDER = DemoAccount(
    email=f"provider@{DEMO_DOMAIN}", display_name="Mehmet Demir", role=Role.PROVIDER
)
DEMO_MODERATOR = DemoAccount(
    email=f"moderator@{DEMO_DOMAIN}", display_name="Deniz Aydın", role=Role.MODERATOR
)
DEMO_ACCOUNTS = [DEMO_CUSTOMER, DEMO_PROVIDER, DEMO_MODERATOR]


def is_demo_email(email: str) -> bool:
    return email.endswith(f"@{DEMO_DOMAIN}")
