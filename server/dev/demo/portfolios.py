from datetime import timedelta
from uuid import uuid4

from civar.catalog.loader import get_catalog
from civar.models.photo import AttachmentType
from civar.models.portfolio import CertificationState, PortfolioItem
from civar.models.provider import ProviderProfile
from civar.providers.portfolio.service import refresh_verified
from dev.demo.accounts import DEMO_PROVIDER
from dev.demo.context import DemoContext
from dev.demo.data_files import TRADES
from dev.demo.photos import add_attached_photo
from dev.demo.portfolio_images import draw_artwork_image, draw_document_image
from dev.demo.providers import list_profiles

CERTIFICATION_WEIGHTS = {
    CertificationState.VERIFIED: 50,
    CertificationState.PENDING: 2,
    CertificationState.REJECTED: 1,
    None: 47,
}
CERTIFICATION_AGES_DAYS = {
    CertificationState.VERIFIED: 3,
    CertificationState.PENDING: 4,
    CertificationState.REJECTED: 60,
}


def add_item(
    context: DemoContext, profile: ProviderProfile, title: str, *, age_days: int
) -> PortfolioItem:
    created_at = context.start_time - timedelta(days=age_days)
    item = PortfolioItem(
        id=uuid4(), provider_id=profile.user_id, title=title, created_at=created_at
    )
    context.session.add(item)
    return item


def add_project(
    context: DemoContext,
    profile: ProviderProfile,
    project: tuple[str, str],
    artwork_names: list[str],
    *,
    age_days: int,
) -> None:
    title, description = project
    item = add_item(context, profile, title, age_days=age_days)
    item.description = description
    images = [draw_artwork_image(name, len(name)) for name in artwork_names]
    item.photo_ids = [
        add_attached_photo(context, profile.user, image, AttachmentType.PORTFOLIO_ITEM, item.id)
        for image in images
    ]


def add_certification(
    context: DemoContext, profile: ProviderProfile, title: str, state: CertificationState
) -> None:
    item = add_item(context, profile, title, age_days=CERTIFICATION_AGES_DAYS[state])
    item.certification_state = state
    item.document_photo_id = add_attached_photo(
        context, profile.user, draw_document_image(), AttachmentType.CERTIFICATION_DOCUMENT, item.id
    )


def add_trade_portfolio(context: DemoContext, profile: ProviderProfile) -> None:
    catalog = get_catalog()
    service = catalog.services[profile.services[0].service_id]
    trade = TRADES[catalog.categories[service.category_id].slug]
    if context.random.random() < 0.8:
        add_project(context, profile, trade.project, [service.artwork], age_days=2)
    [state] = context.random.choices([*CERTIFICATION_WEIGHTS], [*CERTIFICATION_WEIGHTS.values()])
    if state:
        add_certification(context, profile, trade.certification_title, state)


def add_demo_provider_portfolio(context: DemoContext, profile: ProviderProfile) -> None:
    plumbing, heating = TRADES["plumbing"], TRADES["heating-cooling"]
    add_project(context, profile, plumbing.project, ["bathtub", "toilet", "plumbing"], age_days=1)
    add_project(context, profile, heating.project, ["heating", "toolbox"], age_days=90)
    for title, state in (
        (plumbing.certification_title, CertificationState.VERIFIED),
        (heating.certification_title, CertificationState.PENDING),
        ("İş güvenliği eğitimi belgesi", CertificationState.REJECTED),
    ):
        add_certification(context, profile, title, state)


async def create_portfolios(context: DemoContext) -> None:
    profiles = await list_profiles(context)
    for profile in profiles:
        if profile.user is context.get_user(DEMO_PROVIDER):
            add_demo_provider_portfolio(context, profile)
        else:
            add_trade_portfolio(context, profile)
    await context.session.flush()
    with context.session.no_autoflush:
        for profile in profiles:
            await refresh_verified(context.session, profile)
