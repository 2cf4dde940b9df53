import pytest

from civar.models.provider import ProviderProfile
from tests.builders.accounts import create_customer, create_user
from tests.builders.catalog import get_service_id
from tests.builders.providers import BASE_ADDRESS, create_provider, save_profile
from tests.harness import read_error, read_json, run_simultaneously

PATH = "/me/provider-profile"
LEAK_REPAIR = {"serviceId": get_service_id("leak-repair")}


@pytest.fixture
def new_provider(server):
    return create_user(server, roles=["provider"], display_name="Mehmet Demir")


def is_listed(provider):
    with provider.server.open_session() as session:
        return session.get(ProviderProfile, provider.id).is_listed


def test_owner_reads_back_the_saved_fields(new_provider):
    fields = {
        "bio": "Kırmadan kaçak tespiti.",
        "experienceYears": 12,
        "phone": "+905321234567",
        "showPhone": True,
        "baseLat": 40.98765,
        "baseLng": 29.03123,
        "baseAddress": BASE_ADDRESS,
        "radiusKm": 25,
        "availableNow": True,
        "weeklyHours": {"friday": {"opensAt": "20:00", "closesAt": "02:00"}},
    }
    read_json(save_profile(new_provider, **fields))

    profile = read_json(new_provider.get(PATH))

    assert {name: profile[name] for name in fields} == fields


def test_omitted_district_is_the_nearest_one(new_provider):
    profile = read_json(save_profile(new_provider))

    assert (profile["province"], profile["district"]) == ("İstanbul", "Kadıköy")


def test_second_save_replaces_services_in_the_given_order(server):
    provider = create_provider(server, service_slugs=["leak-repair", "blocked-drain"])
    services = [{"serviceId": get_service_id("boiler-service")}, {**LEAK_REPAIR, "priceHint": "₺5"}]

    read_json(save_profile(provider, services=services))

    saved_services = read_json(provider.get(PATH))["services"]
    assert [(each["service"]["slug"], each["priceHint"]) for each in saved_services] == [
        ("boiler-service", ""),
        ("leak-repair", "₺5"),
    ]


def test_save_without_available_now_keeps_the_switch(server):
    provider = create_provider(server, availableNow=True)

    assert read_json(save_profile(provider, availableNow=None))["availableNow"] is True


def test_simultaneous_first_saves_both_succeed(new_provider):
    responses = run_simultaneously(*[lambda: save_profile(new_provider)] * 2)

    assert [response.status_code for response in responses] == [200, 200]


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("0532 123 45 67", "+905321234567"),
        ("532 123 4567", "+905321234567"),
        ("0 (532) 123-45-67", "+905321234567"),
        ("0090 532 123 45 67", "+905321234567"),
        ("0216 345 67 89", "+902163456789"),
        ("0532\u202f123\t45\u200967", "+905321234567"),
        ("\u202a+90 532 123 45 67\u202c", "+905321234567"),
        ("  ", None),
    ],
)
def test_typed_phone_is_stored_in_e164(new_provider, typed_phone, expected_phone):
    assert read_json(save_profile(new_provider, phone=typed_phone))["phone"] == expected_phone


@pytest.mark.parametrize("phone", ["+905321234567", "+902163456789", "+4915123456789"])
def test_saving_the_formatted_phone_keeps_the_number(new_provider, phone):
    formatted_phone = read_json(save_profile(new_provider, phone=phone))["formattedPhone"]

    assert read_json(save_profile(new_provider, phone=formatted_phone))["phone"] == phone


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"phone": "0532 123 45"}, "phone"),
        ({"phone": "0532 123 USTA"}, "phone"),
        ({"phone": "+"}, "phone"),
        ({"phone": "0216 345 67 89 #12"}, "phone"),
        ({"phone": "0900 123 45 67"}, "phone"),
        ({"showPhone": True}, "phone"),
        ({"radiusKm": "1.000"}, "radiusKm"),
        ({"experienceYears": True}, "experienceYears"),
        ({"radiusKm": 0}, "radiusKm"),
        ({"radiusKm": 101}, "radiusKm"),
        ({"bio": "a" * 2001}, "bio"),
        ({"baseLat": 48.85, "baseLng": 2.35}, "baseLat"),
        ({"province": "Ankara", "district": "Çankaya"}, "district"),
        ({"services": []}, "services"),
        ({"services": [LEAK_REPAIR, LEAK_REPAIR]}, "services"),
        ({"services": [{**LEAK_REPAIR, "priceHint": "a" * 61}]}, "services.0.priceHint"),
        (
            {"weeklyHours": {"monday": {"opensAt": "09:00", "closesAt": "24:30"}}},
            "weeklyHours.monday.closesAt",
        ),
    ],
)
def test_invalid_field_is_named_and_creates_nothing(new_provider, overrides, field_name):
    response = save_profile(new_provider, **overrides)

    assert list(response.json()["fieldErrors"]) == [field_name]
    assert new_provider.get(PATH).status_code == 404


@pytest.mark.parametrize("field_name", ["verified", "ratingAvg", "completedJobCount"])
def test_provider_cannot_set_a_derived_field(server, field_name):
    provider = create_provider(server)

    assert save_profile(provider, **{field_name: 1}).status_code == 422
    assert provider.patch(PATH, json={field_name: 1}).status_code == 422


def test_customer_cannot_save_a_profile(server):
    assert read_error(save_profile(create_customer(server))) == (403, "role_required")


def test_availability_switch_changes_only_available_now(server):
    provider = create_provider(server, availableNow=True)
    profile = read_json(provider.get(PATH))

    read_json(provider.patch(PATH, json={"availableNow": False}))

    assert read_json(provider.get(PATH)) == {**profile, "availableNow": False}


def test_paused_listing_stays_unlisted_after_an_edit(server):
    provider = create_provider(server)
    read_json(provider.patch(PATH, json={"isPaused": True}))

    read_json(save_profile(provider, bio="Tatildeyim."))

    assert not is_listed(provider)


def test_resumed_listing_is_listed_again(server):
    provider = create_provider(server)
    read_json(provider.patch(PATH, json={"isPaused": True}))

    read_json(provider.patch(PATH, json={"isPaused": False}))

    assert is_listed(provider)
