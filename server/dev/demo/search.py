from civar.search.favorites import add_favorite
from dev.demo.accounts import DEMO_CUSTOMER
from dev.demo.context import DemoContext
from dev.demo.providers import list_profiles

FAVORITE_SERVICE_SLUGS = ["math-tutoring", "interior-painting", "home-cleaning"]


async def create_favorites(context: DemoContext) -> None:
    customer = context.get_user(DEMO_CUSTOMER)
    for service_slug in FAVORITE_SERVICE_SLUGS:
        nearest_profile, *_ = await list_profiles(context, service_slug=service_slug)
        await add_favorite(
            context.session, customer_id=customer.id, provider_id=nearest_profile.user_id
        )
