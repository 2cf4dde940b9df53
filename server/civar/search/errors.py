from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText

MAX_FAVORITE_COUNT = 500


class FavoriteLimitError(ConflictError):
    code = "favorite_limit_reached"
    user_message = LocalizedText(
        tr=f"En fazla {MAX_FAVORITE_COUNT} favorin olabilir. Önce birini çıkar.",
        en=f"You can have up to {MAX_FAVORITE_COUNT} favorites. Remove one first.",
    )
