import hashlib

from fastapi import Request, Response

from civar.core.schemas import Schema


def build_revalidated_response(request: Request, content: Schema) -> Response:
    """Return `content` with an ETag, or 304 if the client already has it."""
    body = content.model_dump_json().encode()
    etag = f'"{hashlib.blake2s(body).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    if etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
