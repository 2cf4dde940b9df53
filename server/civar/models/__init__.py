"""Importing this package registers every table on `Model.metadata`."""

from civar.models import (  # noqa: F401
    auth,
    catalog,
    conversation,
    job,
    moderation,
    notification,
    photo,
    portfolio,
    provider,
    quote,
    quote_request,
    review,
    user,
)
