from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText


class PriceChangeReplacedError(ConflictError):
    code = "price_change_replaced"
    user_message = LocalizedText(
        tr="Uzman bu arada farklı bir fiyat istedi. Karar vermeden önce yeni tutara bak.",
        en="The pro has since asked for a different price. Check the new amount before deciding.",
    )


class TooManyPriceChangesError(ConflictError):
    code = "too_many_price_changes"
    user_message = LocalizedText(
        tr="Bir işte en fazla {max_count} kez fiyat değişikliği isteyebilirsin.",
        en="You can ask for at most {max_count} price changes on one job.",
    )
