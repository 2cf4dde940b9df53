"""Open reports of each target type, a few past decisions, and a block."""

from uuid import UUID

from sqlalchemy import select

from civar.models.conversation import Message
from civar.models.moderation import ModerationCase, ReportReason, TargetType
from civar.models.portfolio import CertificationState, PortfolioItem
from civar.models.review import Review
from civar.models.user import Role, User
from civar.moderation.blocks.service import block_user
from civar.moderation.certifications.schemas import CertificationDecisionInput
from civar.moderation.certifications.service import calculate_version, decide_certification
from civar.moderation.decisions.schemas import CaseDecisionInput
from civar.moderation.decisions.service import decide_case
from civar.moderation.reports.schemas import ReportCreate
from civar.moderation.reports.service import create_report
from civar.reviews.rating import recalculate_rating
from dev.demo.accounts import DEMO_ACCOUNTS, DEMO_CUSTOMER, DEMO_MODERATOR
from dev.demo.chats import ChatEntry, send_messages
from dev.demo.context import DemoContext
from dev.demo.data_files import read_yaml
from dev.demo.providers import list_profiles

TEXTS = read_yaml("reports.yaml")
DETAILS = TEXTS["details"]
REPORTED_MESSAGE_SEQUENCE = 4


async def add_report(
    context: DemoContext,
    reporter: User,
    target: tuple[TargetType, UUID],
    reason: ReportReason,
    *,
    age_hours: int,
    details: str | None = None,
) -> None:
    values = ReportCreate(
        target_type=target[0], target_id=target[1], reason=reason, details=details
    )
    with context.set_clock_back(hours=age_hours):
        await create_report(context.session, user=reporter, values=values)


async def add_decision(
    context: DemoContext, target_id: UUID, values: CaseDecisionInput, *, age_hours: int
) -> None:
    session, moderator = context.session, context.get_user(DEMO_MODERATOR)
    result = await session.scalars(
        select(ModerationCase.id).where(ModerationCase.target_id == target_id)
    )
    with context.set_clock_back(hours=age_hours):
        await decide_case(session, moderator=moderator, case_id=result.one(), values=values)


async def rewrite_review(context: DemoContext, provider: User, text: str) -> Review:
    """Turn the provider's latest review into a one-star review with `text`."""
    result = await context.session.scalars(
        select(Review).where(Review.provider_id == provider.id).order_by(Review.created_at.desc())
    )
    review = result.all()[0]
    review.stars, review.text, review.reply_text, review.replied_at = 1, text, None, None
    await recalculate_rating(context.session, provider_id=provider.id)
    return review


async def create_past_decisions(
    context: DemoContext, customer: User, providers: list[User]
) -> None:
    reviewed_provider, suspended_provider, cleared_provider = providers
    review = await rewrite_review(context, reviewed_provider, TEXTS["advertising_review"])
    suspension = CaseDecisionInput(action="suspend", reason=TEXTS["suspension_reason"])
    for target, reason, values, age_hours in (
        ((TargetType.REVIEW, review.id), ReportReason.SPAM, CaseDecisionInput(action="hide"), 150),
        ((TargetType.USER, suspended_provider.id), ReportReason.FRAUD, suspension, 120),
        (
            (TargetType.USER, cleared_provider.id),
            ReportReason.OTHER,
            CaseDecisionInput(action="dismiss"),
            90,
        ),
    ):
        await add_report(context, customer, target, reason, age_hours=age_hours + 3)
        await add_decision(context, target[1], values, age_hours=age_hours)


async def create_review_reports(
    context: DemoContext, customer: User, providers: list[User]
) -> None:
    insulted_provider, disputing_provider, replying_provider = providers
    for provider, name, reason, age_hours in (
        (insulted_provider, "insulting_review", ReportReason.HARASSMENT, 40),
        (disputing_provider, "disputed_review", ReportReason.JOB_NOT_DONE, 9),
    ):
        target = (TargetType.REVIEW, (await rewrite_review(context, provider, TEXTS[name])).id)
        await add_report(
            context, provider, target, reason, age_hours=age_hours, details=DETAILS[name]
        )

    review = await rewrite_review(context, replying_provider, TEXTS["critical_review"])
    review.reply_text, review.replied_at = TEXTS["insulting_reply"], review.created_at
    target = (TargetType.REPLY, review.id)
    await add_report(context, customer, target, ReportReason.HARASSMENT, age_hours=20)


async def create_fraud_reports(context: DemoContext, customers: list[User], provider: User) -> None:
    await send_messages(context, ChatEntry(**TEXTS["chat"]), customers[0], provider, None)
    message_ids = await context.session.scalars(
        select(Message.id).where(
            Message.sender_id == provider.id,
            Message.recipient_id == customers[0].id,
            Message.sequence == REPORTED_MESSAGE_SEQUENCE,
        )
    )
    target = (TargetType.MESSAGE, message_ids.one())
    await add_report(
        context, customers[0], target, ReportReason.FRAUD, age_hours=27, details=DETAILS["message"]
    )
    for customer, reason, details, age_hours in (
        (customers[1], ReportReason.MISLEADING, DETAILS["user"], 6),
        (customers[2], ReportReason.FRAUD, None, 2),
    ):
        target = (TargetType.USER, provider.id)
        await add_report(context, customer, target, reason, age_hours=age_hours, details=details)


async def create_portfolio_moderation(
    context: DemoContext, customer: User, providers: list[User]
) -> None:
    session, moderator = context.session, context.get_user(DEMO_MODERATOR)
    result = await session.scalars(
        select(PortfolioItem)
        .where(PortfolioItem.provider_id.in_([provider.id for provider in providers]))
        .order_by(PortfolioItem.created_at)
    )
    items = result.all()
    work = next(item for item in items if item.certification_state is None)
    target, details = (TargetType.PORTFOLIO, work.id), DETAILS["portfolio"]
    await add_report(
        context, customer, target, ReportReason.MISLEADING, age_hours=14, details=details
    )

    item = next(item for item in items if item.certification_state is CertificationState.PENDING)
    values = CertificationDecisionInput(action="verify", version=calculate_version(item))
    with context.set_clock_back(hours=50):
        await decide_certification(session, moderator=moderator, item_id=item.id, values=values)


async def create_moderation_data(context: DemoContext) -> None:
    demo_users = [context.get_user(account) for account in DEMO_ACCOUNTS]
    customers = [user for user in context.list_users(Role.CUSTOMER) if user not in demo_users]
    # The farthest providers, so that the demo customer's search results stay as they are.
    providers = [
        profile.user
        for profile in reversed(await list_profiles(context))
        if profile.rating_count and profile.user not in demo_users
    ]
    await create_past_decisions(context, customers[0], providers[0:3])
    await create_review_reports(context, customers[1], providers[3:6])
    await create_fraud_reports(context, customers[2:5], providers[6])
    await create_portfolio_moderation(context, customers[5], providers[7:])
    await block_user(
        context.session, user=context.get_user(DEMO_CUSTOMER), blocked_id=providers[6].id
    )
