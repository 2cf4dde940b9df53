from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from civar.accounts.summaries import UserSummary
from civar.catalog.schemas import ServiceSummary
from civar.core.localization import LocalizedText
from civar.core.schemas import BlankAsNone, ClientId, InputSchema, InvalidValueError, Schema
from civar.models.quote_request import QuoteRequestState
from civar.photos.urls import PhotoUrl

MAX_SEQUENCE = 2**31 - 1

TEXT_OR_PHOTO = LocalizedText(
    tr="Ya bir mesaj yaz ya da bir fotoğraf seç.", en="Send either a text or a photo."
)


class ConversationOpen(InputSchema):
    """A customer names `providerId`, and a provider names `customerId`."""

    provider_id: UUID | None = None
    customer_id: UUID | None = None
    request_id: UUID | None = None


class MessageSend(InputSchema):
    conversation_id: UUID
    client_id: ClientId
    photo_url: PhotoUrl | None = None
    text: Annotated[str | None, Field(max_length=2000, validate_default=True), BlankAsNone] = None

    @field_validator("text")
    @classmethod
    def require_text_or_photo(cls, text: str | None, info: ValidationInfo) -> str | None:
        is_photo_url_valid = "photo_url" in info.data
        if is_photo_url_valid and (text is None) == (info.data["photo_url"] is None):
            raise InvalidValueError(TEXT_OR_PHOTO)
        return text


class ConversationRead(InputSchema):
    # The newest message that the user has seen.
    sequence: Annotated[int, Field(ge=1, le=MAX_SEQUENCE)]


class ChatMessage(Schema):
    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    client_id: str
    text: str | None
    photo_url: str | None
    sent_at: datetime
    read_at: datetime | None


class MessageHistory(Schema):
    """Messages, oldest first. Hidden and erased messages leave gaps in the sequence."""

    items: list[ChatMessage]
    # Whether more messages lie in the requested direction.
    has_more: bool
    last_sequence: int
    counterpart_read_sequence: int
    revision: int


class ConversationQuoteRequest(Schema):
    id: UUID
    service: ServiceSummary
    state: QuoteRequestState


class ConversationSummary(Schema):
    id: UUID
    customer_id: UUID
    provider_id: UUID
    # The viewer's role in this conversation.
    role: Literal["customer", "provider"]
    counterpart: UserSummary
    is_counterpart_verified: bool
    request: ConversationQuoteRequest | None
    last_message: ChatMessage | None
    last_message_at: datetime | None
    unread_count: int
    revision: int
    active_job_id: UUID | None
    is_counterpart_reachable: bool
    is_blocked_by_viewer: bool
    # How many more messages a provider may send until the customer replies; null without a limit.
    remaining_message_count: int | None


class UnreadMessageCount(Schema):
    count: int


class MessageReadEvent(Schema):
    conversation_id: UUID
    reader_id: UUID
    sequence: int


class ConversationUpdateEvent(Schema):
    conversation_id: UUID
    last_sequence: int
    revision: int
