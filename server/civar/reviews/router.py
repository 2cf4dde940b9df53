from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentProvider, CurrentUser
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.hiring.jobs.review_summaries import ReviewDetail
from civar.reviews import service
from civar.reviews.schemas import ReviewInput, ReviewReplyInput

router = APIRouter(tags=["reviews"])


@router.post("/reviews", status_code=201)
async def create_review(
    body: ReviewInput, user: CurrentUser, session: DatabaseSession
) -> ReviewDetail:
    """Review a completed job as its customer: once, within 60 days of its completion."""
    return await service.create_review(session, user=user, body=body)


@router.post("/reviews/{review_id}/reply", status_code=201)
async def reply_to_review(
    review_id: UUID, body: ReviewReplyInput, provider: CurrentProvider, session: DatabaseSession
) -> ReviewDetail:
    return await service.reply_to_review(
        session, provider=provider, review_id=review_id, text=body.text
    )


@router.get("/providers/{provider_id}/reviews")
async def list_provider_reviews(
    provider_id: UUID, viewer: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[ReviewDetail]:
    """List a provider's reviews, newest first. Each belongs to a completed job."""
    return await service.list_provider_reviews(
        session, viewer=viewer, provider_id=provider_id, cursor=cursor
    )
