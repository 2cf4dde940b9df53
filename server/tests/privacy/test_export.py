import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.builders.chat import create_conversation, send_message
from tests.builders.jobs import create_job, create_price_change
from tests.builders.photos import upload_photo
from tests.builders.providers import BASE_ADDRESS, create_provider
from tests.builders.quote_requests import REQUEST_ADDRESS
from tests.harness import read_error


@pytest.fixture
def provider(server):
    return create_provider(server, phone="0532 123 45 67")


def download_files(user):
    response = user.get("/me/export")
    assert response.status_code == 200, response.text
    archive = ZipFile(BytesIO(response.content))
    return {name: archive.read(name) for name in archive.namelist()}


def download_section(user, name):
    return json.loads(download_files(user)[f"{name}.json"])


def test_account_section_has_the_email_and_name(customer):
    [account] = download_section(customer, "account")

    assert (account["authSubject"], account["displayName"]) == (customer.email, "Ayşe Kaya")


def test_messages_are_in_order(customer, provider):
    conversation = create_conversation(customer, provider)
    send_message(customer, conversation, "Merhaba")
    send_message(provider, conversation, "Buyurun")

    messages = download_section(customer, "messages")

    assert [message["text"] for message in messages] == ["Merhaba", "Buyurun"]


def test_price_changes_are_included(customer, provider):
    create_price_change(provider, create_job(customer, provider), price_try=1800)

    assert [each["priceTry"] for each in download_section(customer, "priceChanges")] == [1800]


def test_favorites_are_included(customer, provider):
    customer.put(f"/me/favorites/{provider.id}")

    assert [each["providerId"] for each in download_section(customer, "favorites")] == [provider.id]


def test_photo_files_are_included(customer):
    url = upload_photo(customer)

    assert download_files(customer)[f"{url.removeprefix('/')}.jpg"] == customer.get(url).content


def test_provider_download_lacks_the_customers_private_data(customer, provider):
    create_job(customer, provider)

    content = b"".join(download_files(provider).values()).decode()

    assert [text for text in (customer.email, REQUEST_ADDRESS) if text in content] == []


def test_customer_download_lacks_the_providers_private_data(customer, provider):
    create_job(customer, provider)

    content = b"".join(download_files(customer).values()).decode()

    assert [text for text in (provider.email, BASE_ADDRESS, "5321234567") if text in content] == []


def test_eleventh_download_in_an_hour_is_refused(customer):
    for _ in range(10):
        download_files(customer)

    assert read_error(customer.get("/me/export")) == (429, "rate_limit_exceeded")
