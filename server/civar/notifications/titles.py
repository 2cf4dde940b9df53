from civar.core.localization import LocalizedText
from civar.models.notification import NotificationType

DELETED_USER = LocalizedText(tr="Silinmiş kullanıcı", en="Deleted user")

TITLES = {
    NotificationType.LEAD_RECEIVED: LocalizedText(
        tr="Civarında yeni bir talep var", en="A new lead near you"
    ),
    NotificationType.URGENT_LEAD_RECEIVED: LocalizedText(
        tr="Civarında acil bir talep var", en="An urgent lead near you"
    ),
    NotificationType.QUOTE_RECEIVED: LocalizedText(
        tr="{actor} teklif gönderdi", en="{actor} sent a quote"
    ),
    NotificationType.QUOTE_UPDATED: LocalizedText(
        tr="{actor} teklifini güncelledi", en="{actor} updated their quote"
    ),
    NotificationType.QUOTE_WITHDRAWN: LocalizedText(
        tr="{actor} teklifini geri çekti", en="{actor} withdrew their quote"
    ),
    NotificationType.QUOTE_DECLINED: LocalizedText(
        tr="Teklifin reddedildi", en="Your quote was declined"
    ),
    NotificationType.OTHER_QUOTE_CHOSEN: LocalizedText(
        tr="Müşteri başka bir teklifi seçti", en="The customer chose another quote"
    ),
    NotificationType.REQUEST_CANCELLED: LocalizedText(
        tr="Teklif verdiğin talep iptal edildi", en="A request you quoted was cancelled"
    ),
    NotificationType.REQUEST_EXPIRED: LocalizedText(
        tr="Talebin süresi doldu", en="The request has expired"
    ),
    NotificationType.REQUEST_WITHOUT_QUOTES: LocalizedText(
        tr="Henüz teklif gelmedi. Civarındaki uzmanlara yazabilirsin",
        en="No quotes yet. You can message nearby pros",
    ),
    NotificationType.REQUEST_STILL_NEEDED: LocalizedText(
        tr="Tekliflerin yanıt bekliyor. Hâlâ ihtiyacın var mı?",
        en="Your quotes are waiting. Do you still need this?",
    ),
    NotificationType.QUOTE_ACCEPTED: LocalizedText(
        tr="{actor} teklifini kabul etti", en="{actor} accepted your quote"
    ),
    NotificationType.DIRECTLY_HIRED: LocalizedText(
        tr="{actor} işi sana verdi", en="{actor} hired you"
    ),
    NotificationType.APPOINTMENT_SET: LocalizedText(
        tr="{actor} randevu saatini belirledi", en="{actor} set the appointment time"
    ),
    NotificationType.JOB_COMPLETED: LocalizedText(
        tr="{actor} işi tamamlandı olarak işaretledi", en="{actor} marked the job as completed"
    ),
    NotificationType.JOB_CANCELLED: LocalizedText(
        tr="{actor} işi iptal etti", en="{actor} cancelled the job"
    ),
    NotificationType.COUNTERPART_SUSPENDED: LocalizedText(
        tr="Bu işte karşı tarafın hesabı askıya alındı",
        en="The other party's account on this job was suspended",
    ),
    NotificationType.PRICE_CHANGE_REQUESTED: LocalizedText(
        tr="{actor} fiyat değişikliği istiyor", en="{actor} requested a price change"
    ),
    NotificationType.PRICE_CHANGE_APPROVED: LocalizedText(
        tr="{actor} yeni fiyatı onayladı", en="{actor} approved the new price"
    ),
    NotificationType.PRICE_CHANGE_DECLINED: LocalizedText(
        tr="{actor} yeni fiyatı reddetti", en="{actor} declined the new price"
    ),
    NotificationType.REVIEW_RECEIVED: LocalizedText(
        tr="{actor} seni değerlendirdi", en="{actor} reviewed your work"
    ),
    NotificationType.REVIEW_REPLIED: LocalizedText(
        tr="{actor} yorumunu yanıtladı", en="{actor} replied to your review"
    ),
    NotificationType.CERTIFICATION_VERIFIED: LocalizedText(
        tr="Belgen doğrulandı", en="Your certificate was verified"
    ),
    NotificationType.CERTIFICATION_REJECTED: LocalizedText(
        tr="Belgen doğrulanamadı", en="Your certificate could not be verified"
    ),
    NotificationType.REPORT_ACTIONED: LocalizedText(
        tr="Şikâyetini inceledik ve işlem yaptık", en="We reviewed your report and took action"
    ),
    NotificationType.REPORT_DISMISSED: LocalizedText(
        tr="Şikâyetini inceledik; kural ihlali bulmadık",
        en="We reviewed your report and found no violation",
    ),
}
