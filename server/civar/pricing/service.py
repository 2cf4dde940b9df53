from datetime import timedelta
from decimal import ROUND_HALF_UP, Context, Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from civar.catalog.service import get_service_detail
from civar.core.errors import InvalidFieldsError
from civar.core.localization import LocalizedText
from civar.core.parameters import NOW
from civar.core.validation import REQUIRED
from civar.geo.gazetteer import get_province
from civar.geo.service import suggest_places
from civar.models.job import Job, JobState
from civar.pricing.schemas import PriceGuide

PERIOD_DAYS = 90
# Below any of these, the guide would reveal single prices or be easy to manipulate.
MIN_JOB_COUNT = 10
MIN_PROVIDER_COUNT = 3
MIN_CUSTOMER_COUNT = 5

TWO_SIGNIFICANT_DIGITS = Context(prec=2, rounding=ROUND_HALF_UP)
UNKNOWN_PROVINCE = LocalizedText(tr="Bu ili bulamadık.", en="We couldn't find this province.")


def round_price(price_try: float) -> int:
    """Round to two significant digits, and to whole lira."""
    rounded_price = TWO_SIGNIFICANT_DIGITS.plus(Decimal(price_try))
    return int(rounded_price.to_integral_value(ROUND_HALF_UP))


def find_province(name: str, lat: float | None, lng: float | None) -> str | None:
    """Return the province `name`, or else the one at the position; None outside Turkey."""
    if name:
        province = get_province(name)
        if province is None:
            raise InvalidFieldsError({"province": UNKNOWN_PROVINCE})
        return province
    if lat is None or lng is None:
        raise InvalidFieldsError({"lat" if lat is None else "lng": REQUIRED})
    places = suggest_places(lat, lng)
    return places[0].province if places else None


@cache
def select_price_quartiles() -> Select[*tuple[Any, ...]]:
    final_price_try = func.coalesce(Job.paid_price_try, Job.agreed_price_try)
    latest_job_of_each_pair = (
        select(Job.customer_id, Job.provider_id, final_price_try.label("price_try"))
        .where(
            Job.state == JobState.COMPLETED,
            Job.service_id == bindparam("service_id"),
            Job.province == bindparam("province"),
            Job.completed_at >= NOW - timedelta(days=PERIOD_DAYS),
            final_price_try.is_not(None),
        )
        .ext(distinct_on(Job.customer_id, Job.provider_id))
        .order_by(Job.customer_id, Job.provider_id, Job.completed_at.desc())
        .subquery()
    )
    jobs = latest_job_of_each_pair.c
    quartiles = [
        func.percentile_cont(fraction).within_group(jobs.price_try)
        for fraction in (0.25, 0.5, 0.75)
    ]
    return select(func.count(), *quartiles).having(
        func.count() >= MIN_JOB_COUNT,
        func.count(jobs.provider_id.distinct()) >= MIN_PROVIDER_COUNT,
        func.count(jobs.customer_id.distinct()) >= MIN_CUSTOMER_COUNT,
    )


async def get_price_guide(
    session: AsyncSession,
    *,
    service_id: UUID,
    province_name: str,
    lat: float | None,
    lng: float | None,
) -> PriceGuide | None:
    service = get_service_detail(service_id)
    province = find_province(province_name, lat, lng)
    if province is None:
        return None

    parameters = {"service_id": service.id, "province": province}
    row = (await session.execute(select_price_quartiles(), parameters)).one_or_none()
    if row is None:
        return None

    job_count, p25_try, median_try, p75_try = row
    return PriceGuide(
        province=province,
        period_days=PERIOD_DAYS,
        job_count=job_count,
        p25_try=round_price(p25_try),
        median_try=round_price(median_try),
        p75_try=round_price(p75_try),
    )
