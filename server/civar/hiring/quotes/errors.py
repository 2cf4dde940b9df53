from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText


class QuoteExistsError(ConflictError):
    code = "quote_exists"
    user_message = LocalizedText(
        tr="Bu talebe zaten teklif verdin. Her talebe bir kez teklif verebilirsin.",
        en="You've already quoted this request. Each request takes one quote from you.",
    )


class QuoteChangedError(ConflictError):
    """The accepted `version` is stale. The details hold the current `price_try` and `version`."""

    code = "quote_changed"
    user_message = LocalizedText(
        tr="Bu teklif az önce güncellendi. Kabul etmeden önce yeni hâline bak.",
        en="This quote has just changed. Check the new terms before you accept.",
    )


class RequestClosedError(ConflictError):
    code = "request_closed"
    user_message = LocalizedText(
        tr="Bu talep artık teklif almıyor.", en="This request no longer takes quotes."
    )
