"""What the data download contains. It shows nothing about another user that the API hides."""

from typing import Any

from sqlalchemy import ColumnElement, Select, inspect, or_, select

from civar.access.conversations import is_conversation_member
from civar.access.jobs import is_job_party
from civar.access.users import UserId
from civar.models.base import Model
from civar.models.conversation import Conversation, Message
from civar.models.job import Job, PriceChange
from civar.models.moderation import Decision, DecisionAction, Report
from civar.models.notification import Notification
from civar.models.photo import Photo
from civar.models.portfolio import PortfolioItem
from civar.models.provider import Favorite, ProviderProfile, ProviderService
from civar.models.quote import Quote
from civar.models.quote_request import LeadDismissal, QuoteRequest
from civar.models.review import Review
from civar.models.user import Block, User

Section = Select[*tuple[Any, ...]]

SEARCH_COLUMNS = ("search_position", "catalog_numbers", "search_rating")


def select_rows(
    model: type[Model], *conditions: ColumnElement[bool], omitted_columns: tuple[str, ...] = ()
) -> Section:
    columns = [column for column in inspect(model).columns if column.name not in omitted_columns]
    return select(*columns).where(*conditions)


def build_sections(user_id: UserId) -> dict[str, Section]:
    conversation_ids = select(Conversation.id).where(is_conversation_member(user_id))
    job_ids = select(Job.id).where(is_job_party(user_id))
    return {
        "account": select_rows(User, User.id == user_id, omitted_columns=("search_text",)),
        "providerProfile": select_rows(
            ProviderProfile, ProviderProfile.user_id == user_id, omitted_columns=SEARCH_COLUMNS
        ),
        "providerServices": select_rows(ProviderService, ProviderService.provider_id == user_id),
        "portfolioItems": select_rows(PortfolioItem, PortfolioItem.provider_id == user_id),
        "quoteRequests": select_rows(QuoteRequest, QuoteRequest.customer_id == user_id),
        "quotes": select_rows(Quote, Quote.provider_id == user_id),
        "dismissedLeads": select_rows(LeadDismissal, LeadDismissal.provider_id == user_id),
        "jobsAsCustomer": select_rows(Job, Job.customer_id == user_id),
        "jobsAsProvider": select_rows(
            Job, Job.provider_id == user_id, omitted_columns=("address",)
        ),
        "priceChanges": select_rows(PriceChange, PriceChange.job_id.in_(job_ids)),
        "reviewsWritten": select_rows(
            Review, Review.customer_id == user_id, omitted_columns=("reply_text",)
        ),
        "reviewsReceived": select_rows(Review, Review.provider_id == user_id, ~Review.hidden),
        "conversations": select_rows(Conversation, is_conversation_member(user_id)),
        "messages": select_rows(
            Message,
            Message.conversation_id.in_(conversation_ids),
            or_(Message.sender_id == user_id, ~Message.hidden),
        ).order_by(Message.conversation_id, Message.sequence),
        "favorites": select_rows(Favorite, Favorite.customer_id == user_id),
        "blocks": select_rows(Block, Block.blocker_id == user_id),
        "reports": select_rows(
            Report, Report.reporter_id == user_id, omitted_columns=("snapshot", "photo_ids")
        ),
        "moderationDecisions": select(
            Decision.created_at,
            Decision.action,
            Decision.target_type,
            Decision.reason,
            Decision.reversed_at,
        ).where(Decision.subject_id == user_id, Decision.action != DecisionAction.DISMISS),
        "notifications": select_rows(Notification, Notification.user_id == user_id),
        "photos": select_rows(Photo, Photo.owner_id == user_id),
    }
