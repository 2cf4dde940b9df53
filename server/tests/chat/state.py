"""State that the chat reads, set directly in the database."""

from uuid import UUID

from civar.chat.removal import erase_messages, set_message_hidden
from civar.core.clock import get_now
from civar.models.conversation import Conversation, Message
from civar.models.user import User


def set_status_time(user, column_name):
    with user.server.open_session() as session:
        setattr(session.get(User, user.id), column_name, get_now())


def store_customer_messages(server, conversation, message_count):
    """Fill an empty conversation with messages whose texts are their sequences."""
    with server.open_session() as session:
        session.add_all(
            Message(
                conversation_id=conversation["id"],
                sequence=sequence,
                sender_id=conversation["customerId"],
                recipient_id=conversation["providerId"],
                client_id=f"{conversation['id']}-{sequence}",
                text=str(sequence),
            )
            for sequence in range(1, message_count + 1)
        )
        row = session.get(Conversation, conversation["id"])
        row.last_sequence, row.last_message_at = message_count, get_now()


def set_hidden(server, message, *, is_hidden):
    server.run_service(set_message_hidden, message_id=UUID(message["id"]), is_hidden=is_hidden)


def erase_messages_of(user):
    user.server.run_service(erase_messages, sender_id=UUID(user.id))
