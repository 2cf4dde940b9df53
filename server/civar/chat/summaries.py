from uuid import UUID

from civar.accounts.summaries import summarize_customer, summarize_user
from civar.catalog.service import summarize_service
from civar.chat.schemas import ChatMessage, ConversationQuoteRequest, ConversationSummary
from civar.models.conversation import Conversation, Message
from civar.models.quote_request import QuoteRequest
from civar.models.user import User, UserStatus
from civar.photos.urls import build_photo_url

# What a provider may send before the customer's first message, unless the two have an active job.
MAX_UNANSWERED_MESSAGE_COUNT = 3


def summarize_message(message: Message) -> ChatMessage:
    return ChatMessage(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        client_id=message.client_id,
        text=message.text,
        photo_url=build_photo_url(message.photo_id),
        sent_at=message.sent_at,
        read_at=message.read_at,
    )


def summarize_quote_request(quote_request: QuoteRequest) -> ConversationQuoteRequest:
    return ConversationQuoteRequest(
        id=quote_request.id,
        service=summarize_service(quote_request.service_id),
        state=quote_request.current_state,
    )


def summarize_conversation(
    conversation: Conversation,
    counterpart: User,
    is_counterpart_verified: bool | None,
    quote_request: QuoteRequest | None,
    last_message: Message | None,
    unread_count: int,
    active_job_id: UUID | None,
    is_provider_hired: bool,
    is_unblocked: bool,
    is_blocked_by_viewer: bool,
) -> ConversationSummary:
    is_customer = counterpart.id == conversation.provider_id
    is_counterpart_active = counterpart.status is UserStatus.ACTIVE
    summarize = summarize_user if is_customer or is_provider_hired else summarize_customer
    is_limited = not (is_customer or conversation.has_customer_message or active_job_id)
    remaining_message_count = max(0, MAX_UNANSWERED_MESSAGE_COUNT - conversation.last_sequence)
    return ConversationSummary(
        id=conversation.id,
        customer_id=conversation.customer_id,
        provider_id=conversation.provider_id,
        role="customer" if is_customer else "provider",
        counterpart=summarize(counterpart),
        is_counterpart_verified=bool(is_counterpart_verified) and is_counterpart_active,
        request=summarize_quote_request(quote_request) if quote_request else None,
        last_message=summarize_message(last_message) if last_message else None,
        last_message_at=conversation.last_message_at,
        unread_count=unread_count,
        revision=conversation.revision,
        active_job_id=active_job_id,
        is_counterpart_reachable=is_counterpart_active and is_unblocked,
        is_blocked_by_viewer=is_blocked_by_viewer,
        remaining_message_count=remaining_message_count if is_limited else None,
    )
