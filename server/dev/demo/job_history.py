"""Finished jobs and their reviews, from which the ratings, figures and price guide are calculated.

The rows are inserted in bulk: taking thousands of jobs through the services would take minutes.
"""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert

from civar.catalog.loader import get_catalog
from civar.core.geometry import calculate_distance_km
from civar.hiring.jobs.figures import recalculate_job_figures
from civar.models.job import Job, JobState
from civar.models.provider import ProviderProfile
from civar.models.quote import PriceType
from civar.models.review import Review
from civar.models.user import Role
from civar.reviews.rating import recalculate_rating
from dev.demo.accounts import DEMO_ACCOUNTS, DEMO_PROVIDER
from dev.demo.context import DemoContext
from dev.demo.data_files import TRADES, read_yaml
from dev.demo.providers import KADIKOY, list_profiles

Row = dict[str, Any]

TEXTS = read_yaml("reviews.yaml")
NEW_PROVIDER_SHARE = 0.14
NEARBY_RADIUS_KM = 10
DEMO_PROVIDER_JOB_COUNT = 38
# The weights of one to five stars, from an excellent provider to a mediocre one.
STAR_WEIGHTS = [(0, 0, 1, 12, 87), (0, 1, 4, 25, 70), (1, 2, 10, 35, 52), (4, 9, 22, 38, 27)]


def get_category_slug(service_id: UUID) -> str:
    catalog = get_catalog()
    return catalog.categories[catalog.services[service_id].category_id].slug


@dataclass
class HistoryBuilder:
    """Builds the rows of one provider."""

    context: DemoContext
    profile: ProviderProfile
    star_weights: tuple[int, ...]
    used_texts: set[str] = field(default_factory=set)

    def build_job(self, customer_id: UUID, *, is_cancelled: bool) -> Row:
        random, profile = self.context.random, self.profile
        offer = profile.services[0] if random.random() < 0.5 else random.choice(profile.services)
        lowest, highest = TRADES[get_category_slug(offer.service_id)].prices
        price_try = round(random.triangular(lowest, highest * 1.8, highest) / 50) * 50
        paid_price_try = random.choices(
            [price_try, None, price_try - 50, round(price_try * 1.2 / 50) * 50],
            [70, 15, 6, 100 - self.star_weights[4] - self.star_weights[3] + 3],
        )[0]
        created_at = self.context.start_time - timedelta(days=random.uniform(9, 170))
        return {
            "id": uuid4(),
            "created_at": created_at,
            "customer_id": customer_id,
            "provider_id": profile.user_id,
            "service_id": offer.service_id,
            "state": JobState.CANCELLED if is_cancelled else JobState.COMPLETED,
            "initial_price_try": price_try,
            "agreed_price_try": price_try,
            "paid_price_try": None if is_cancelled else paid_price_try,
            "price_type": PriceType.FIXED,
            "province": profile.province,
            "district": profile.district,
            "completed_at": None if is_cancelled else created_at + timedelta(days=2),
            "cancelled_by_id": profile.user_id if is_cancelled else None,
            "cancellation_reason": "Zaman uymadı" if is_cancelled else None,
        }

    def choose_text(self, stars: int, service_id: UUID) -> str | None:
        """Choose a text that this provider has not received yet."""
        texts = TEXTS["by_stars"][stars]
        if stars == 5:
            texts = texts + TEXTS["by_category"][get_category_slug(service_id)] * 4
        text: str | None = self.context.random.choice(
            [None, *(each for each in texts if each not in self.used_texts)]
        )
        if text:
            self.used_texts.add(text)
        return text

    def build_review(self, job: Row) -> Row:
        random = self.context.random
        stars = random.choices(range(1, 6), self.star_weights)[0]
        text = self.choose_text(stars, job["service_id"])
        has_reply = text is not None and random.random() < (0.3 if stars >= 4 else 0.8)
        reply_texts = TEXTS["replies"]["satisfied" if stars >= 4 else "dissatisfied"]
        created_at = job["completed_at"] + timedelta(hours=random.uniform(1, 40))
        return {
            **{name: job[name] for name in ("customer_id", "provider_id", "service_id")},
            "job_id": job["id"],
            "created_at": created_at,
            "stars": stars,
            "text": text,
            "reply_text": random.choice(reply_texts) if has_reply else None,
            "replied_at": created_at + timedelta(hours=5) if has_reply else None,
        }


def choose_job_count(context: DemoContext, profile: ProviderProfile) -> int:
    if profile.user is context.get_user(DEMO_PROVIDER):
        return DEMO_PROVIDER_JOB_COUNT
    if context.random.random() < NEW_PROVIDER_SHARE:
        return 0
    distance_km = calculate_distance_km(*KADIKOY, profile.base_lat, profile.base_lng)
    return round(context.random.triangular(2, 32 if distance_km < NEARBY_RADIUS_KM else 12, 5))


async def create_job_history(context: DemoContext) -> None:
    random, session = context.random, context.session
    demo_users = [context.get_user(account) for account in DEMO_ACCOUNTS]
    customer_ids = [user.id for user in context.list_users(Role.CUSTOMER) if user not in demo_users]
    jobs: list[Row] = []
    reviews: list[Row] = []

    for profile in await list_profiles(context):
        weights = random.choices(STAR_WEIGHTS, [35, 40, 18, 7])[0]
        builder = HistoryBuilder(
            context, profile, STAR_WEIGHTS[1] if profile.user in demo_users else weights
        )
        job_count = choose_job_count(context, profile)
        cancellation_interval = random.randint(20, DEMO_PROVIDER_JOB_COUNT)
        for number, customer_id in enumerate(random.sample(customer_ids, job_count), start=1):
            job = builder.build_job(customer_id, is_cancelled=number % cancellation_interval == 0)
            jobs.append(job)
            if job["completed_at"] and random.random() < 0.75:
                reviews.append(builder.build_review(job))

    for model, rows in ((Job, jobs), (Review, reviews)):
        await session.execute(insert(model).execution_options(render_nulls=True), rows)
    for provider_id in {job["provider_id"] for job in jobs}:
        await recalculate_job_figures(session, provider_id=provider_id)
        await recalculate_rating(session, provider_id=provider_id)
