from uuid import UUID

import pytest
from sqlalchemy import update

from civar.access.rate_limits import PHOTO_LIMIT
from civar.models.auth import RateLimitCounter
from civar.photos.storage import delete_photo_files
from civar.photos.urls import URL_PREFIX
from tests.builders.accounts import create_customer
from tests.builders.photos import upload_photo
from tests.harness import read_error, read_json


@pytest.fixture
def owner(server):
    return create_customer(server)


@pytest.fixture
def avatar_url(owner):
    """An attached photo that every user can see."""
    return read_json(owner.patch("/me", json={"avatarUrl": upload_photo(owner)}))["avatarUrl"]


def copy_photo(user, url):
    return read_json(user.post(f"{url}/copy"))["url"]


@pytest.mark.parametrize("url_suffix", ["", "/thumbnail"])
def test_copy_has_the_content_of_the_original(owner, avatar_url, url_suffix):
    copy_url = copy_photo(owner, avatar_url)

    assert owner.get(copy_url + url_suffix).content == owner.get(avatar_url + url_suffix).content


def test_copy_does_not_inherit_the_visibility_of_the_original(server, owner, avatar_url):
    response = create_customer(server).get(copy_photo(owner, avatar_url))

    assert read_error(response) == (404, "not_found")


def test_copying_leaves_the_original_attached(server, owner, avatar_url):
    copy_photo(owner, avatar_url)

    assert create_customer(server).get(avatar_url).status_code == 200


def test_visible_photo_of_another_user_cannot_be_copied(server, avatar_url):
    response = create_customer(server).post(f"{avatar_url}/copy")

    assert read_error(response) == (404, "not_found")


def test_copying_a_photo_without_files_gives_404(owner, avatar_url, settings):
    delete_photo_files(settings.photo_directory, [UUID(avatar_url.removeprefix(URL_PREFIX))])

    assert read_error(owner.post(f"{avatar_url}/copy")) == (404, "not_found")


def test_copy_past_the_hourly_photo_limit_is_refused(server, owner, avatar_url):
    with server.open_session() as session:
        session.execute(update(RateLimitCounter).values(count=PHOTO_LIMIT.max_count))

    assert read_error(owner.post(f"{avatar_url}/copy")) == (429, "rate_limit_exceeded")
