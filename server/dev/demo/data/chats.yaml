# The demo customer's chats. Each is with the demo provider, or with the provider at
# `provider_index` among the nearest others who offer `service`.
# A message is [sender, minutes ago, text or photo].
customer:
  - service: leak-repair
    unread_count: 2
    messages:
      - [customer, 236, "Merhaba Mehmet Usta, lavabonun altından su damlıyor. Dolabın tabanı şişmeye başladı."]
      - [provider, 228, "Merhaba, geçmiş olsun. Bir fotoğrafını gönderebilir misiniz?"]
      - [customer, 225, {artwork: shower}]
      - [customer, 224, "Musluğu kapatınca da damlamaya devam ediyor."]
      - [provider, 14, "Bağlantı hortumu gibi duruyor. Şimdilik alttaki vanayı kapatın."]
      - [provider, 12, "Yarın saat onda gelebilirim, size uyar mı?"]
  - service: home-cleaning
    provider_index: 0
    unread_count: 1
    messages:
      - [customer, 1650, "Merhaba, fiyata cam silme de dahil mi?"]
      - [provider, 1610, "Merhaba, camlar ve balkon dahil. Malzemeleri de ben getiriyorum."]
      - [customer, 1600, "Evde bir kedim var, sorun olur mu?"]
      - [provider, 95, "Hiç sorun değil, benim de iki kedim var."]
  - service: boiler-service
    provider_index: 1
    messages:
      - [customer, 4400, "İyi günler, kombinin basıncı sürekli düşüyor. Hafta sonu çalışıyor musunuz?"]
      - [provider, 4350, "İyi günler, cumartesi öğlene kadar çalışıyorum."]
      - [customer, 4330, "Tamam, ev sahibiyle konuşup size yazacağım. Teşekkürler."]

# The demo provider's chats. Each is with the customer of one of his leads.
provider:
  - unread_count: 2
    messages:
      - [provider, 48, "Merhaba, talebinizi gördüm. Binada asansör ve otopark var mı?"]
      - [customer, 31, "Merhaba usta, asansör var. Arabayı da kapının önüne bırakabilirsiniz."]
      - [customer, 30, "Akşam altıdan sonra evdeyim."]
  - messages:
      - [customer, 130, "Kolay gelsin, gelip bakmak için ücret alıyor musunuz?"]
      - [provider, 118, "Teşekkürler, keşif ücretsiz. Fiyatı işe başlamadan netleştiriyoruz."]
      - [customer, 110, "Çok iyi, teklifinizi bekliyorum."]
      - [provider, 104, "Bugün içinde gönderiyorum."]
