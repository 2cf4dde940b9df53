from fastapi import APIRouter

from civar.moderation.blocks.router import router as blocks_router
from civar.moderation.reports.router import router as reports_router

router = APIRouter(tags=["moderation"])
router.include_router(blocks_router)
router.include_router(reports_router)
