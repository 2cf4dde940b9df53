"""Conversion of profile rows into responses."""

from typing import Any

from civar.accounts.summaries import summarize_provider
from civar.catalog.service import summarize_service
from civar.models.provider import ProviderProfile
from civar.providers.phone_numbers import format_phone_number
from civar.providers.schemas import OfferedService, OwnProviderProfile
from civar.providers.weekly_hours import get_opening_status


def collect_shared_fields(profile: ProviderProfile) -> dict[str, Any]:
    return {
        **dict(summarize_provider(profile.user, profile)),
        "created_at": profile.created_at,
        "bio": profile.bio,
        "experience_years": profile.experience_years,
        "province": profile.province,
        "district": profile.district,
        "radius_km": profile.radius_km,
        "available_now": profile.available_now,
        "is_paused": profile.is_paused,
        "weekly_hours": profile.weekly_hours,
        "opening_status": get_opening_status(profile.weekly_hours),
        "services": [
            OfferedService(service=summarize_service(each.service_id), price_hint=each.price_hint)
            for each in profile.services
        ],
        "star_counts": profile.star_counts,
        "completed_job_count": profile.completed_job_count,
        "price_adherence_rate": profile.price_adherence_rate,
        "cancellation_rate": profile.cancellation_rate,
    }


def build_own_profile(profile: ProviderProfile) -> OwnProviderProfile:
    return OwnProviderProfile(
        **collect_shared_fields(profile),
        phone=profile.phone,
        formatted_phone=profile.phone and format_phone_number(profile.phone),
        show_phone=profile.show_phone,
        base_lat=profile.base_lat,
        base_lng=profile.base_lng,
        base_address=profile.base_address,
    )
