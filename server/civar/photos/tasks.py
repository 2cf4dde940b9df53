from datetime import timedelta

from sqlalchemy import exists
from sqlalchemy.dialects.postgresql import array

from civar.core.clock import get_now
from civar.core.runtime import Runtime
from civar.core.scheduling import ScheduledTask
from civar.models.moderation import ModerationCase, Report, ReportState
from civar.models.photo import Photo
from civar.photos.service import delete_photos

UNATTACHED_PHOTO_RETENTION = timedelta(days=7)

IS_IN_OPEN_REPORT = exists().where(
    Report.photo_ids.contains(array([Photo.id])),
    ModerationCase.id == Report.case_id,
    ModerationCase.state == ReportState.OPEN,
)


async def delete_unattached_photos(runtime: Runtime) -> None:
    cutoff = get_now() - UNATTACHED_PHOTO_RETENTION
    is_expired = Photo.attachment_id.is_(None) & (Photo.created_at < cutoff) & ~IS_IN_OPEN_REPORT
    await delete_photos(runtime, condition=is_expired)


TASKS = [ScheduledTask(delete_unattached_photos, timedelta(hours=1))]
