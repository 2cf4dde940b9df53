from tests.builders.accounts import create_customer
from tests.harness import read_json


def submit_email(server, email):
    return server.client.post("/delete-account", data={"email": email})


def submit_code(server, email, code):
    return server.client.post("/delete-account/confirm", data={"email": email, "code": code})


def test_correct_code_requests_deletion(server):
    user = create_customer(server)
    submit_email(server, user.email)

    submit_code(server, user.email, server.mail_sink.find_last_code(user.email))

    assert read_json(user.get("/me"))["status"] == "deletionRequested"


def test_wrong_code_shows_the_error_and_changes_nothing(server):
    user = create_customer(server)
    submit_email(server, user.email)
    wrong_code = f"{(int(server.mail_sink.find_last_code(user.email)) + 1) % 1_000_000:06d}"

    response = submit_code(server, user.email, wrong_code)

    assert "That code is wrong." in response.text
    assert read_json(user.get("/me"))["status"] == "active"


def test_page_does_not_reveal_an_account_before_the_code(server):
    emails = [create_customer(server).email, "unknown@example.com"]

    known_page, unknown_page = (submit_email(server, e).text.replace(e, "") for e in emails)

    assert known_page == unknown_page


def test_correct_code_for_an_unknown_address_shows_that_it_has_no_account(server):
    submit_email(server, "unknown@example.com")
    code = server.mail_sink.find_last_code("unknown@example.com")

    assert "There is no account" in submit_code(server, "unknown@example.com", code).text


def test_typed_text_is_escaped(server):
    assert 'value="&#34;&gt;&lt;b&gt;"' in submit_email(server, '"><b>').text


def test_language_link_switches_to_turkish(server):
    assert "<h1>Hesabını sil</h1>" in server.client.get("/delete-account?lang=tr").text
