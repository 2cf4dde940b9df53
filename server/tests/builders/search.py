from uuid import UUID

from civar.models.provider import ProviderProfile, ProviderService
from civar.models.user import Role, User
from civar.providers.listing import refresh_listing
from tests.builders.catalog import get_service_id
from tests.builders.locations import KADIKOY
from tests.harness import read_json


def insert_provider(session, *, position=KADIKOY, services=("home-cleaning",), **profile_fields):
    """Insert a provider directly, for tests that need hundreds of them or a given rating."""
    profile = ProviderProfile(
        user=User(display_name="Mehmet Demir", roles=[Role.PROVIDER]),
        base_lat=position["lat"],
        base_lng=position["lng"],
        base_address="Moda Caddesi 12",
        province="İstanbul",
        district="Kadıköy",
        services=[
            ProviderService(
                service_id=UUID(get_service_id(slug)), price_hint=slug, sort_order=index
            )
            for index, slug in enumerate(services)
        ],
        **{"radius_km": 10, **profile_fields},
    )
    refresh_listing(profile)
    session.add(profile)
    session.flush()
    return str(profile.user_id)


def add_provider(server, **fields):
    with server.open_session() as session:
        return insert_provider(session, **fields)


def list_all_pages(user, path, **params):
    items, cursor_params = [], {}
    while True:
        page = read_json(user.get(path, params={**KADIKOY, **params, **cursor_params}))
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        cursor_params = {"cursor": page["nextCursor"]}


def search_providers(user, **filters):
    return list_all_pages(user, "/providers", **filters)


def list_ids(items):
    return [item["id"] for item in items]
