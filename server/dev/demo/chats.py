from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from civar.access.quote_requests import is_lead_of, is_open
from civar.chat.conversations import store_conversation
from civar.chat.history import mark_messages_read
from civar.chat.schemas import MessageSend
from civar.chat.sending import send_message
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role, User
from dev.demo.accounts import DEMO_CUSTOMER, DEMO_PROVIDER
from dev.demo.context import DemoContext, get_service
from dev.demo.data_files import read_yaml
from dev.demo.photos import add_photo
from dev.demo.portfolio_images import draw_artwork_image
from dev.demo.providers import list_profiles


class PhotoEntry(BaseModel):
    artwork: str


class ChatEntry(BaseModel):
    messages: list[tuple[Role, int, str | PhotoEntry]]
    # The number of last messages that their recipient has not read.
    unread_count: int = 0


class CustomerChatEntry(ChatEntry):
    service: str
    provider_index: int | None = None


async def send_messages(
    context: DemoContext, entry: ChatEntry, customer: User, provider: User, request_id: UUID | None
) -> None:
    session = context.session
    conversation_id = await store_conversation(
        session, customer_id=customer.id, provider_id=provider.id, request_id=request_id
    )
    for sequence, (role, age_minutes, content) in enumerate(entry.messages, start=1):
        sender, recipient = (customer, provider) if role is Role.CUSTOMER else (provider, customer)
        with context.set_clock_back(minutes=age_minutes):
            payload = MessageSend(
                conversation_id=conversation_id,
                client_id=str(uuid4()),
                text=content if isinstance(content, str) else None,
                photo_url=add_photo(context, sender, draw_artwork_image(content.artwork, 0)).id
                if isinstance(content, PhotoEntry)
                else None,
            )
            await send_message(session, user=sender, payload=payload)
            if sequence <= len(entry.messages) - entry.unread_count:
                await mark_messages_read(
                    session, user=recipient, conversation_id=conversation_id, sequence=sequence
                )


async def create_customer_chat(context: DemoContext, entry: CustomerChatEntry) -> None:
    customer, provider = context.get_user(DEMO_CUSTOMER), context.get_user(DEMO_PROVIDER)
    if entry.provider_index is not None:
        profiles = await list_profiles(context, service_slug=entry.service)
        other_providers = [profile.user for profile in profiles if profile.user is not provider]
        provider = other_providers[entry.provider_index]
    request_id = await context.session.scalar(
        select(QuoteRequest.id).where(
            QuoteRequest.customer_id == customer.id,
            QuoteRequest.service_id == get_service(entry.service).id,
            is_open(),
        )
    )
    await send_messages(context, entry, customer, provider, request_id)


async def create_chats(context: DemoContext) -> None:
    entries = read_yaml("chats.yaml")
    for fields in entries["customer"]:
        await create_customer_chat(context, CustomerChatEntry(**fields))

    provider = context.get_user(DEMO_PROVIDER)
    leads = await context.session.scalars(
        select(QuoteRequest)
        .where(is_lead_of(provider.id), QuoteRequest.customer != context.get_user(DEMO_CUSTOMER))
        .options(joinedload(QuoteRequest.customer))
        .order_by(QuoteRequest.created_at)
        # The two oldest leads are dismissed and declined.
        .offset(2)
        .limit(len(entries["provider"]))
    )
    for lead, fields in zip(leads.all(), entries["provider"], strict=True):
        await send_messages(context, ChatEntry(**fields), lead.customer, provider, lead.id)
