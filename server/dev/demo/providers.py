from datetime import timedelta
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from civar.catalog.entries import ServiceEntry, derive_id
from civar.catalog.loader import get_catalog
from civar.core.geometry import calculate_distance_km
from civar.core.localization import localize_integer
from civar.models.provider import ProviderProfile
from civar.models.user import Role, User
from civar.providers.schemas import ProviderProfileInput
from civar.providers.service import apply_profile_values
from dev.demo.accounts import DEMO_PROVIDER
from dev.demo.context import DemoContext, get_service
from dev.demo.data_files import NEIGHBORHOODS_BY_REGION, TRADES, Trade
from dev.demo.people import add_person
from dev.demo.schedules import SCHEDULES

KADIKOY = (40.99, 29.03)
# For each category.
PROVIDER_COUNTS_BY_REGION = {"kadikoy": 4, "istanbul": 2, "ankara": 2, "izmir": 2}
# The busiest categories have this many around Kadıköy instead.
KADIKOY_COUNTS_BY_CATEGORY = {"plumbing": 14, "cleaning": 12, "electrical": 8, "painting": 8}
MAX_OFFSET_DEGREES = 0.002
# Around Kadıköy the land lies to the northeast, so providers can spread farther that way.
MAX_INLAND_OFFSET_DEGREES = 0.008
# The subscriber part is all zeros, to keep a demo call from reaching a person.
DEMO_PHONE = "+902160000000"

DEMO_PROVIDER_PRICE_HINTS = {
    "leak-repair": "₺750+",
    "blocked-drain": "₺900 – ₺1.500",
    "boiler-service": "₺1.200",
}


def add_profile(context: DemoContext, user: User, **fields: Any) -> None:
    created_at = context.start_time - timedelta(days=context.random.randint(200, 900))
    profile = ProviderProfile(user=user, created_at=created_at)
    apply_profile_values(profile, ProviderProfileInput(**fields))
    context.session.add(profile)


def compose_price_hint(context: DemoContext, trade: Trade) -> str:
    step = 500 if trade.prices[0] >= 2500 else 50
    price = context.random.randrange(*trade.prices, step)
    lowest, highest = (localize_integer(each).tr for each in (price, price * 2))
    if trade.unit:
        return f"₺{lowest} / {trade.unit}"
    return context.random.choice([f"₺{lowest}+", f"₺{lowest} – ₺{highest}"])


def choose_services(context: DemoContext, category_slug: str, index: int) -> list[ServiceEntry]:
    """Choose the category's first service and a share of the rest; four providers cover all."""
    category_id = derive_id("category", category_slug)
    first_service, *other_services = (
        each for each in get_catalog().services.values() if each.category_id == category_id
    )
    chosen = [first_service, *other_services[index % 4 :: 4], context.random.choice(other_services)]
    return list({service.id: service for service in chosen}.values())


def add_provider(context: DemoContext, category_slug: str, region: str, index: int) -> None:
    random, trade = context.random, TRADES[category_slug]
    neighborhood = random.choice(NEIGHBORHOODS_BY_REGION[region])
    max_offset = MAX_INLAND_OFFSET_DEGREES if region == "kadikoy" else MAX_OFFSET_DEGREES
    add_profile(
        context,
        add_person(context, Role.PROVIDER, woman_share=trade.woman_share),
        bio=trade.bios[index % len(trade.bios)],
        experience_years=random.randint(2, 25),
        phone=DEMO_PHONE,
        show_phone=random.random() < 0.6,
        base_lat=neighborhood.lat + random.uniform(-MAX_OFFSET_DEGREES, max_offset),
        base_lng=neighborhood.lng + random.uniform(-MAX_OFFSET_DEGREES, max_offset),
        base_address=f"{neighborhood.name} Mah. Örnek Sok. No: {random.randint(1, 60)}",
        province=neighborhood.province,
        district=neighborhood.district,
        radius_km=random.choice([10, 10, 15, 20, 25]),
        available_now=random.random() < 0.65,
        weekly_hours=random.choice(SCHEDULES),
        services=[
            {"service_id": service.id, "price_hint": compose_price_hint(context, trade)}
            for service in choose_services(context, category_slug, index)
        ],
    )


async def create_providers(context: DemoContext) -> None:
    add_profile(
        context,
        context.get_user(DEMO_PROVIDER),
        bio="Kadıköy'de doğdum, 14 yıldır bu semtin tesisatına bakıyorum. Kaçağı kırmadan bulur, "
        "fiyatı işe başlamadan söylerim. İşçiliğim bir yıl garantili.",
        experience_years=14,
        phone=DEMO_PHONE,
        show_phone=True,
        base_lat=40.9941,
        base_lng=29.0372,
        base_address="Hasanpaşa Mah. Örnek Sok. No: 12",
        radius_km=15,
        available_now=True,
        weekly_hours=SCHEDULES[0],
        services=[
            {"service_id": get_service(slug).id, "price_hint": price_hint}
            for slug, price_hint in DEMO_PROVIDER_PRICE_HINTS.items()
        ],
    )
    for category_slug in TRADES:
        counts = dict(PROVIDER_COUNTS_BY_REGION)
        counts["kadikoy"] = KADIKOY_COUNTS_BY_CATEGORY.get(category_slug, counts["kadikoy"])
        for region, count in counts.items():
            for index in range(count):
                add_provider(context, category_slug, region, index)


async def list_profiles(
    context: DemoContext, *, service_slug: str | None = None, near: tuple[float, float] = KADIKOY
) -> list[ProviderProfile]:
    """Return profiles with their users and services, nearest to `near` first."""
    statement = select(ProviderProfile).options(selectinload(ProviderProfile.services))
    if service_slug:
        statement = statement.where(
            ProviderProfile.services.any(service_id=get_service(service_slug).id)
        )
    return sorted(
        await context.session.scalars(statement),
        key=lambda profile: calculate_distance_km(*near, profile.base_lat, profile.base_lng),
    )
