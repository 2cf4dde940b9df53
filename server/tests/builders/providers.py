from uuid import uuid4

from tests.builders.accounts import create_user
from tests.builders.catalog import get_service_id
from tests.builders.locations import KADIKOY
from tests.builders.photos import upload_photo
from tests.harness import read_json

BASE_ADDRESS = "Caferağa Mah. Sakız Sok. No: 7"


def build_profile_body(*, position=KADIKOY, service_slugs=("leak-repair",), **body_overrides):
    """`body_overrides` have the API's field names, such as `radiusKm`."""
    return {
        "baseLat": position["lat"],
        "baseLng": position["lng"],
        "baseAddress": BASE_ADDRESS,
        "radiusKm": 10,
        "availableNow": True,
        "services": [{"serviceId": get_service_id(slug)} for slug in service_slugs],
        **body_overrides,
    }


def save_profile(provider, **options):
    return provider.put("/me/provider-profile", json=build_profile_body(**options))


def create_provider(server, *, display_name="Mehmet Demir", roles=("provider",), **options):
    """Create a listed provider. `options` are those of `build_profile_body`."""
    provider = create_user(server, roles=list(roles), display_name=display_name)
    read_json(save_profile(provider, **options))
    return provider


def post_portfolio_item(provider, **body_overrides):
    body = {"clientId": uuid4().hex, "title": "Banyo yenileme", **body_overrides}
    return provider.post("/me/portfolio", json=body)


def create_portfolio_item(provider, **body_overrides):
    """Create an item with one photo, unless `photoUrls` is given."""
    body = {"photoUrls": [upload_photo(provider)], **body_overrides}
    return read_json(post_portfolio_item(provider, **body))


def create_certification(provider, **body_overrides):
    """Create a certification that awaits a moderator."""
    body = {"title": "Ustalık belgesi", "documentUrl": upload_photo(provider), **body_overrides}
    return create_portfolio_item(provider, isCertification=True, **body)
