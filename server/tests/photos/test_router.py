from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import update

from civar.access.rate_limits import PHOTO_LIMIT
from civar.core.clock import get_now
from civar.core.middleware import MAX_PHOTO_BYTES
from civar.models.auth import RateLimitCounter
from civar.models.user import User
from tests.builders.accounts import create_customer
from tests.builders.photos import encode_image, post_photo, upload_photo
from tests.harness import read_error, read_json


@pytest.fixture
def owner(server):
    return create_customer(server)


@pytest.mark.parametrize(
    ("url_suffix", "expected_size"), [("", (1600, 800)), ("/thumbnail", (480, 240))]
)
def test_large_upload_is_served_downscaled(owner, url_suffix, expected_size):
    url = upload_photo(owner, encode_image(Image.new("RGB", (4000, 2000))))

    response = owner.get(url + url_suffix)

    assert Image.open(BytesIO(response.content)).size == expected_size


def test_photo_is_cached_privately(owner):
    response = owner.get(upload_photo(owner))

    assert response.headers["cache-control"] == "private, no-cache"


def test_matching_etag_gives_304(owner):
    url = upload_photo(owner)
    headers = {"If-None-Match": owner.get(url).headers["etag"]}

    assert owner.get(url, headers=headers).status_code == 304


def test_matching_etag_does_not_bypass_visibility(server, owner):
    url = upload_photo(owner)
    headers = {"If-None-Match": owner.get(url).headers["etag"]}

    assert create_customer(server).get(url, headers=headers).status_code == 404


@pytest.mark.parametrize("url_suffix", ["", "/thumbnail"])
def test_unattached_photo_is_hidden_from_other_users(server, owner, url_suffix):
    response = create_customer(server).get(upload_photo(owner) + url_suffix)

    assert read_error(response) == (404, "not_found")


def test_avatar_is_visible_to_other_users(server, owner):
    url = upload_photo(owner)
    read_json(owner.patch("/me", json={"avatarUrl": url}))

    assert create_customer(server).get(url).status_code == 200


def test_download_needs_a_session(server, owner):
    assert read_error(server.client.get(upload_photo(owner))) == (401, "unauthenticated")


def test_upload_needs_a_session(server):
    assert read_error(post_photo(server.client, encode_image())) == (401, "unauthenticated")


def test_suspended_user_cannot_upload(server, owner):
    with server.open_session() as session:
        session.get(User, owner.id).suspended_at = get_now()

    assert read_error(post_photo(owner, encode_image())) == (403, "account_suspended")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413), (100_000, 413)])
def test_file_size_is_limited_to_5_mb(owner, excess_bytes, expected_status):
    content = encode_image().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")

    assert post_photo(owner, content).status_code == expected_status


def test_other_file_format_gives_a_field_error(owner):
    response = post_photo(owner, b"plain text")

    assert response.json()["fieldErrors"] == {"file": "The photo must be a JPEG or PNG."}


def test_upload_past_the_hourly_limit_is_refused(server, owner):
    upload_photo(owner)
    with server.open_session() as session:
        session.execute(update(RateLimitCounter).values(count=PHOTO_LIMIT.max_count))

    assert read_error(post_photo(owner, encode_image())) == (429, "rate_limit_exceeded")


def test_unwritable_photo_directory_gives_503(owner, settings, monkeypatch, tmp_path):
    regular_file = tmp_path / "file"
    regular_file.touch()
    monkeypatch.setattr(settings, "photo_directory", regular_file)

    assert read_error(post_photo(owner, encode_image())) == (503, "photo_storage_unavailable")


def test_unwritable_temporary_directory_gives_503(owner, monkeypatch, tmp_path):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path / "missing"))

    assert read_error(post_photo(owner, encode_image())) == (503, "photo_storage_unavailable")
