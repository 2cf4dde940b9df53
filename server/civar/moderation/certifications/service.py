from hashlib import sha256
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one, lock_one
from civar.access.moderation import check_about_others
from civar.access.users import is_active
from civar.accounts.summaries import summarize_user
from civar.core.pagination import Page, fetch_page
from civar.models.moderation import DecisionAction
from civar.models.notification import NotificationType
from civar.models.portfolio import CertificationState, PortfolioItem
from civar.models.user import Role, User
from civar.moderation.certifications.schemas import CertificationDecisionInput, PendingCertification
from civar.moderation.decisions.effects import lock_subject
from civar.moderation.decisions.errors import AlreadyDecidedError, CertificationChangedError
from civar.moderation.decisions.history import record_decision
from civar.moderation.decisions.schemas import DecisionSummary
from civar.moderation.targets import build_portfolio_target
from civar.notifications.delivery import notify_users
from civar.photos.urls import build_photo_url
from civar.providers.listing import lock_existing_profile
from civar.providers.portfolio.service import refresh_verified

CERTIFICATION_OUTCOMES = {
    DecisionAction.VERIFY: (CertificationState.VERIFIED, NotificationType.CERTIFICATION_VERIFIED),
    DecisionAction.REJECT: (CertificationState.REJECTED, NotificationType.CERTIFICATION_REJECTED),
}


def calculate_version(item: PortfolioItem) -> str:
    content = (item.title, item.description, item.photo_ids, item.document_photo_id)
    return sha256(to_json(content)).hexdigest()


def select_pending_certifications(moderator_id: UUID) -> Select[PortfolioItem, User]:
    return (
        select(PortfolioItem, User)
        .join(User, User.id == PortfolioItem.provider_id)
        .where(
            PortfolioItem.certification_state == CertificationState.PENDING,
            ~PortfolioItem.hidden,
            User.id != moderator_id,
            is_active(),
        )
    )


def describe_certification(item: PortfolioItem, provider: User) -> PendingCertification:
    return PendingCertification(
        id=item.id,
        provider=summarize_user(provider),
        title=item.title,
        description=item.description,
        photo_urls=[build_photo_url(photo_id) for photo_id in item.photo_ids],
        document_url=build_photo_url(item.document_photo_id),
        created_at=item.created_at,
        version=calculate_version(item),
    )


async def list_pending_certifications(
    session: AsyncSession, *, moderator: User, cursor: str | None
) -> Page[PendingCertification]:
    return await fetch_page(
        session,
        select_pending_certifications(moderator.id),
        sort_keys=(PortfolioItem.created_at, PortfolioItem.id),
        cursor=cursor,
        build_item=describe_certification,
        is_descending=False,
    )


async def decide_certification(
    session: AsyncSession, *, moderator: User, item_id: UUID, values: CertificationDecisionInput
) -> DecisionSummary:
    action = DecisionAction(values.action)
    select_item = select(PortfolioItem).where(PortfolioItem.id == item_id)
    item = await load_one(session, select_item)
    check_about_others(moderator.id, subject_id=item.provider_id)
    provider = await lock_subject(session, item.provider_id, action)
    profile = await lock_existing_profile(session, provider.id)
    item = await lock_one(session, select_item)
    if calculate_version(item) != values.version:
        raise CertificationChangedError
    if item.certification_state is not CertificationState.PENDING:
        raise AlreadyDecidedError

    item.certification_state, notification_type = CERTIFICATION_OUTCOMES[action]
    await refresh_verified(session, profile)
    await notify_users(
        session,
        user_ids=[provider.id],
        notification_type=notification_type,
        role=Role.PROVIDER,
        target_id=item.id,
    )
    target = build_portfolio_target(item)
    return await record_decision(session, action, target, moderator=moderator, subject=provider)
