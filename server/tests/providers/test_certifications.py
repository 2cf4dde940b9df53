import pytest

from civar.models.portfolio import CertificationState, PortfolioItem
from civar.providers.listing import lock_profile
from civar.providers.portfolio.service import refresh_verified
from tests.builders.accounts import create_customer, create_moderator
from tests.builders.moderation import suspend_user
from tests.builders.photos import upload_photo
from tests.builders.providers import create_certification, create_provider, post_portfolio_item
from tests.harness import read_error, read_json

EDITABLE_FIELDS = ("title", "description", "photoUrls", "isCertification", "documentUrl")


def create_decided_certification(provider, state=CertificationState.VERIFIED, *, hidden=False):
    certification = create_certification(provider)

    async def store_decision(runtime):
        async with runtime.database.begin() as session:
            profile = await lock_profile(session, provider.id)
            item = await session.get(PortfolioItem, certification["id"])
            item.certification_state, item.hidden = state, hidden
            await refresh_verified(session, profile)

    provider.server.run_task(store_decision)
    return certification


def edit_item(provider, item, **changes):
    body = {name: item[name] for name in EDITABLE_FIELDS} | changes
    return read_json(provider.put(f"/me/portfolio/{item['id']}", json=body))


def get_public_profile(provider):
    return read_json(create_customer(provider.server).get(f"/providers/{provider.id}"))


def test_pending_certification_does_not_verify_the_provider(provider):
    create_certification(provider)

    profile = get_public_profile(provider)

    assert (profile["verified"], profile["portfolio"][0]["certVerified"]) == (False, False)


def test_verified_certification_verifies_the_provider(provider):
    create_decided_certification(provider)

    profile = get_public_profile(provider)

    assert (profile["verified"], profile["portfolio"][0]["certVerified"]) == (True, True)


def test_edit_resets_a_certification_to_pending(provider):
    certification = create_decided_certification(provider)

    edited_item = edit_item(provider, certification, title="Mühendislik diploması")

    assert edited_item["certificationState"] == "pending"
    assert get_public_profile(provider)["verified"] is False


def test_save_without_a_change_keeps_the_verification(provider):
    certification = create_decided_certification(provider)

    assert edit_item(provider, certification)["certificationState"] == "verified"


@pytest.mark.parametrize(("certification_count", "expected_verified"), [(1, False), (2, True)])
def test_provider_stays_verified_while_one_certification_remains(
    provider, certification_count, expected_verified
):
    certifications = [create_decided_certification(provider) for _ in range(certification_count)]

    provider.delete(f"/me/portfolio/{certifications[0]['id']}")

    assert get_public_profile(provider)["verified"] is expected_verified


@pytest.mark.parametrize(
    ("state", "hidden"), [(CertificationState.REJECTED, False), (CertificationState.VERIFIED, True)]
)
def test_rejected_or_hidden_certification_is_not_published(provider, state, hidden):
    create_decided_certification(provider, state, hidden=hidden)

    profile = get_public_profile(provider)

    assert (profile["verified"], profile["portfolio"]) == (False, [])


def test_edit_does_not_publish_a_hidden_item(provider):
    certification = create_decided_certification(provider, hidden=True)

    edit_item(provider, certification, title="Yeni başlık")

    assert get_public_profile(provider)["portfolio"] == []


def test_document_is_served_only_to_its_owner_and_moderators(server, provider):
    document_url = create_decided_certification(provider)["documentUrl"]
    viewers = [provider, create_moderator(server), create_customer(server), create_provider(server)]

    assert [viewer.get(document_url).status_code for viewer in viewers] == [200, 200, 404, 404]


def test_profile_does_not_name_the_document(provider):
    document_url = create_decided_certification(provider)["documentUrl"]

    assert document_url not in str(get_public_profile(provider))


def test_document_cannot_also_be_a_public_photo(provider):
    url = upload_photo(provider)

    response = post_portfolio_item(provider, isCertification=True, documentUrl=url, photoUrls=[url])

    assert read_error(response) == (422, "photo_unavailable")


def test_document_is_not_served_to_a_suspended_moderator(server, provider, moderator):
    document_url = create_certification(provider)["documentUrl"]

    suspend_user(create_moderator(server), moderator)

    assert moderator.get(document_url).status_code == 404
