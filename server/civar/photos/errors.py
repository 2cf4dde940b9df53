from civar.core.errors import InvalidFieldsError, ServiceUnavailableError
from civar.core.localization import LocalizedText


class InvalidPhotoError(InvalidFieldsError):
    def __init__(self) -> None:
        super().__init__({"file": self.user_message})


class PhotoFormatError(InvalidPhotoError):
    code = "photo_format_unsupported"
    user_message = LocalizedText(
        tr="Fotoğraf JPEG ya da PNG olmalı.", en="The photo must be a JPEG or PNG."
    )


class PhotoResolutionError(InvalidPhotoError):
    code = "photo_resolution_too_high"
    user_message = LocalizedText(
        tr="Fotoğraf en fazla 50 megapiksel olabilir.",
        en="The photo can be at most 50 megapixels.",
    )


class PhotoDamagedError(InvalidPhotoError):
    code = "photo_damaged"
    user_message = LocalizedText(
        tr="Bu fotoğraf bozuk ya da eksik. Başka bir tane dene.",
        en="This photo is damaged or incomplete. Try another one.",
    )


class PhotoStorageError(ServiceUnavailableError):
    code = "photo_storage_unavailable"
    user_message = LocalizedText(
        tr="Fotoğrafı şu an kaydedemiyoruz. Birazdan tekrar dene.",
        en="We can't save the photo right now. Try again in a moment.",
    )
