from civar.core.errors import UnprocessableError
from civar.core.localization import LocalizedText

DOCUMENT_REQUIRED = LocalizedText(
    tr="Belgenin bir fotoğrafını ekle.", en="Add a photo of the document."
)


class PortfolioFullError(UnprocessableError):
    code = "portfolio_full"
    user_message = LocalizedText(
        tr="Portfolyona en fazla {limit} çalışma ekleyebilirsin. Yer açmak için birini sil.",
        en="Your portfolio can hold {limit} items. Delete one to make room.",
    )
