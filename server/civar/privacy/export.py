"""The data download: a ZIP archive of one JSON file for each section, and the user's photos."""

import asyncio
import tempfile
import zipfile
from contextlib import suppress
from functools import cache
from pathlib import Path
from typing import IO
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Text, cast, func, select

from civar.access.rate_limits import EXPORT_LIMIT, consume_rate_limit
from civar.access.sessions import load_session_user
from civar.core.parameters import VIEWER_ID
from civar.core.runtime import Runtime
from civar.models.photo import Photo
from civar.photos.storage import PhotoSize, get_photo_path
from civar.privacy.export_sections import Section, build_sections


def build_json_expression(section: Section) -> ColumnElement[str]:
    """PostgreSQL serializes the rows, so a long history does not block the event loop."""
    columns = (column.label(to_camel(column.name)) for column in section.selected_columns)
    rows = section.with_only_columns(*columns).subquery()
    rows_json = select(cast(func.json_agg(rows.table_valued()), Text)).scalar_subquery()
    return func.coalesce(rows_json, "[]")


@cache
def select_sections() -> Section:
    """One statement reads one snapshot, so the sections agree with each other."""
    sections = build_sections(VIEWER_ID)
    return select(*(build_json_expression(each).label(name) for name, each in sections.items()))


def write_archive(json_by_section: dict[str, str], photo_paths: dict[UUID, Path]) -> IO[bytes]:
    # The file has no name on disk, so nothing is left behind when it is closed or the process dies.
    file = tempfile.TemporaryFile()  # noqa: SIM115
    with zipfile.ZipFile(file, "w") as archive:
        for name, section_json in json_by_section.items():
            archive.writestr(f"{name}.json", section_json, zipfile.ZIP_DEFLATED)
        for photo_id, path in photo_paths.items():
            # A failed or interrupted upload leaves a row without a file.
            with suppress(FileNotFoundError):
                archive.write(path, f"photos/{photo_id}.jpg")
    file.seek(0)
    return file


async def export_account(runtime: Runtime, *, auth_session_id: UUID) -> IO[bytes]:
    """Return the open archive, which the caller closes."""
    async with runtime.database.begin() as session:
        user = await load_session_user(session, auth_session_id)
        await consume_rate_limit(session, EXPORT_LIMIT, user.id)
        sections = (await session.execute(select_sections(), {"viewer_id": user.id})).one()
        photo_ids = await session.scalars(select(Photo.id).where(Photo.owner_id == user.id))
    photo_paths = {
        photo_id: get_photo_path(runtime.settings.photo_directory, photo_id, PhotoSize.FULL)
        for photo_id in photo_ids
    }
    return await asyncio.to_thread(write_archive, sections._asdict(), photo_paths)
