import pytest

from civar.photos.tasks import delete_unattached_photos
from civar.photos.urls import parse_photo_url
from tests.builders.accounts import create_customer
from tests.builders.photos import upload_photo
from tests.harness import read_json


@pytest.mark.parametrize(("age_days", "expected_status"), [(6, 200), (8, 404)])
def test_unattached_photo_lasts_7_days(server, advance_clock, age_days, expected_status):
    owner = create_customer(server)
    url = upload_photo(owner)
    advance_clock(days=age_days)

    server.run_task(delete_unattached_photos)

    assert owner.get(url).status_code == expected_status


def test_deleted_photo_leaves_no_files(server, settings, advance_clock):
    photo_id = parse_photo_url(upload_photo(create_customer(server)))
    advance_clock(days=8)

    server.run_task(delete_unattached_photos)

    assert list(settings.photo_directory.rglob(f"{photo_id}*")) == []


def test_attached_photo_is_kept(server, advance_clock):
    owner = create_customer(server)
    url = upload_photo(owner)
    read_json(owner.patch("/me", json={"avatarUrl": url}))
    advance_clock(days=8)

    server.run_task(delete_unattached_photos)

    assert owner.get(url).status_code == 200
