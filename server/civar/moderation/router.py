from fastapi import APIRouter

from civar.moderation.blocks.router import router as blocks_router
from civar.moderation.cases.router import router as cases_router
from civar.moderation.certifications.router import router as certifications_router
from civar.moderation.decisions.router import router as decisions_router
from civar.moderation.reports.router import router as reports_router
from civar.moderation.users.router import router as users_router

router = APIRouter(tags=["moderation"])
router.include_router(blocks_router)
router.include_router(reports_router)
for moderator_router in (cases_router, certifications_router, decisions_router, users_router):
    router.include_router(moderator_router, prefix="/moderation")
