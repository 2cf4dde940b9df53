from civar.core.errors import TooManyRequestsError, UnprocessableError
from civar.core.localization import LocalizedText


class CodeIncorrectError(UnprocessableError):
    code = "code_incorrect"
    user_message = LocalizedText(
        tr="Kod yanlış. Kalan deneme hakkın: {remaining_attempt_count}.",
        en="That code is wrong. Attempts left: {remaining_attempt_count}.",
    )


class CodeExpiredError(UnprocessableError):
    code = "code_expired"
    user_message = LocalizedText(
        tr="Bu kodun süresi dolmuş ya da kod kullanılmış. Yeni bir kod iste.",
        en="This code has expired or was already used. Request a new one.",
    )


class AddressLockedError(TooManyRequestsError):
    code = "address_locked"
    user_message = LocalizedText(
        tr="Çok fazla yanlış kod girildi. Yeniden deneyebileceğin saat: {locked_until:%H:%M}.",
        en="Too many wrong codes. You can try again at {locked_until:%H:%M}, Turkey time.",
    )


class CodeResendTooSoonError(TooManyRequestsError):
    code = "code_resend_too_soon"
    user_message = LocalizedText(
        tr="Az önce bir kod gönderdik. Yenisini istemeden önce bir dakika bekle.",
        en="We just sent a code. Wait a minute before requesting another.",
    )
