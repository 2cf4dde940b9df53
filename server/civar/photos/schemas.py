from uuid import UUID

from civar.core.schemas import Schema


class UploadedPhoto(Schema):
    id: UUID
    url: str
