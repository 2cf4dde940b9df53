from tests.builders.chat import get_conversation, get_unread_count, list_texts, send_message
from tests.builders.photos import upload_photo
from tests.chat.state import erase_messages_of, set_hidden


def get_view(user, conversation):
    """Return the history, the preview and both unread counts."""
    summary = get_conversation(user, conversation)
    return (
        list_texts(user, conversation),
        summary["lastMessage"]["text"],
        summary["unreadCount"],
        get_unread_count(user),
    )


def test_hidden_message_leaves_history_preview_and_counts(server, customer, provider, conversation):
    send_message(customer, conversation, "1")

    set_hidden(server, send_message(customer, conversation, "2"), is_hidden=True)

    assert get_view(provider, conversation) == (["1"], "1", 1, 1)


def test_restored_message_returns_everywhere(server, customer, provider, conversation):
    send_message(customer, conversation, "1")
    message = send_message(customer, conversation, "2")
    set_hidden(server, message, is_hidden=True)

    set_hidden(server, message, is_hidden=False)

    assert get_view(provider, conversation) == (["1", "2"], "2", 2, 2)


def test_hiding_publishes_a_new_revision(server, customer, provider, conversation):
    set_hidden(server, send_message(customer, conversation), is_hidden=True)

    assert server.list_events(provider, "conversation:update")[-1]["revision"] == 1


def test_hidden_photo_is_not_served(server, customer, provider, conversation):
    message = send_message(customer, conversation, photo_url=upload_photo(customer))

    set_hidden(server, message, is_hidden=True)

    assert provider.get(message["photoUrl"]).status_code == 404


def test_erasure_keeps_the_counterparts_messages(customer, provider, conversation):
    send_message(provider, conversation, "1")
    send_message(customer, conversation, "2")

    erase_messages_of(customer)

    assert get_view(provider, conversation) == (["1"], "1", 0, 0)
