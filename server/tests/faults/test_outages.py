from contextlib import contextmanager
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

from tests.builders.accounts import sign_in
from tests.builders.photos import encode_image, post_photo, upload_photo
from tests.harness import read_error


@contextmanager
def stop_smtp_server(deployment):
    deployment.smtp_server.stop()
    try:
        yield
    finally:
        deployment.smtp_server.start()


@contextmanager
def break_photo_directory(deployment):
    """Put a file in the directory's place. Root ignores permission bits, so chmod would not do."""
    path = Path(deployment.environment["PHOTO_DIRECTORY"])
    moved_path = path.rename(path.with_name("moved"))
    path.touch()
    try:
        yield
    finally:
        path.unlink()
        moved_path.rename(path)


def test_code_refused_during_an_smtp_outage_can_be_requested_at_once_after_it(
    deployment, live_server
):
    with stop_smtp_server(deployment):
        response = live_server.client.post("/auth/code", json={"email": "outage@example.com"})

    assert read_error(response) == (503, "mail_unavailable")
    assert sign_in(live_server, "outage@example.com").get("/me").status_code == 200


def test_upload_refused_by_an_unwritable_directory_succeeds_after_the_repair(deployment, customer):
    with break_photo_directory(deployment):
        response = post_photo(customer, encode_image())

    assert read_error(response) == (503, "photo_storage_unavailable")
    assert customer.get(upload_photo(customer)).status_code == 200


def test_export_after_a_failed_upload_holds_the_stored_photos(deployment, customer):
    photo_url = upload_photo(customer)
    with break_photo_directory(deployment):
        post_photo(customer, encode_image())

    names = ZipFile(BytesIO(customer.get("/me/export").content)).namelist()

    assert [f"/{name}" for name in names if name.endswith(".jpg")] == [f"{photo_url}.jpg"]
