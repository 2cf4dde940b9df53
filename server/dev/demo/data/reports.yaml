# Invented content that breaks the rules, for the moderation queue.
insulting_review: Tam bir dolandırıcı, aptalın teki. Evi Moda'da, numarasını isteyene veririm.
disputed_review: Hiç gelmedi, telefonlara da çıkmadı. Sakın çalışmayın.
advertising_review: Bunlara para vermeyin, aynı işi yarı fiyatına yapıyoruz. Profilimize bakın.
critical_review: İki saat geç geldi, konuştuğumuzdan fazla para istedi.
insulting_reply: Sizin gibi cimri müşteri görmedim. Bir daha kimse kapınızı çalmaz.
chat:
  messages:
    - [customer, 1700, "Merhaba, yarın için müsait misiniz?"]
    - [provider, 1690, "Müsaitim. Ama önce 2.000 lira kapora almam lazım."]
    - [customer, 1685, "İş bitince ödesem olmaz mı?"]
    - [provider, 1680, "Olmaz. Parayı hemen şu IBAN'a at, uygulamadan da bir daha yazma."]
    - [customer, 1670, "Görmeden ödeme yapmak istemiyorum."]
    - [provider, 1665, "Sen bilirsin, başka usta da bulamazsın."]
details:
  insulting_review: Hakaret ediyor ve numaramı paylaşmakla tehdit ediyor.
  disputed_review: Yalnızca fiyat sormuştu, bu işi hiç almadım.
  message: İşi görmeden kapora istedi.
  portfolio: Bu fotoğrafları başka bir firmanın sitesinde gördüm.
  user: Profilindeki adla gelen kişi aynı değildi.
suspension_reason: Birden fazla müşteriden ön ödeme alıp işe gitmedin.
