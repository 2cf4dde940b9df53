from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from civar.core.runtime import CurrentRuntime
from civar.core.schemas import Schema
from civar.system.terms import TERMS_VERSION

ROUND_TRIP = text("SELECT 1")

router = APIRouter(tags=["system"])


class Health(Schema):
    status: Literal["ok"] = "ok"


class Operator(Schema):
    name: str
    support_email: str
    terms_version: str


@router.get("/health/live")
async def check_liveness() -> Health:
    return Health()


@router.get("/health/ready")
async def check_readiness(runtime: CurrentRuntime) -> Health:
    async with runtime.database.autocommit_engine.connect() as connection:
        await connection.execute(ROUND_TRIP)
    return Health()


@router.get("/operator")
async def get_operator(runtime: CurrentRuntime) -> Operator:
    return Operator(
        name=runtime.settings.operator_name,
        support_email=runtime.settings.support_email,
        terms_version=TERMS_VERSION,
    )
