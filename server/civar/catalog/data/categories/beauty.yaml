slug: beauty
number: 17
group: wellness
name: { tr: Güzellik, en: Beauty }
artwork: beauty
synonyms:
  tr: [güzellik salonu, güzellik uzmanı, estetisyen, kişisel bakım]
  en: [beauty salon, beautician]
services:
  - slug: makeup
    number: 150
    name: { tr: Profesyonel makyaj, en: Professional makeup }
    artwork: beauty
    synonyms:
      tr: [makyöz, makyaj sanatçısı, nişan makyajı, gece makyajı, porselen makyaj]
      en: [makeup artist, party makeup, evening makeup]
    questions:
      - id: occasion
        type: choice
        text: { tr: "Makyaj ne için?", en: "What is the occasion?" }
        options:
          - { id: engagement_or_henna_night, tr: "Söz, nişan veya kına", en: Engagement or henna night }
          - { id: party, tr: Davet, en: Party }
          - { id: graduation, tr: Mezuniyet, en: Graduation }
          - { id: photo_shoot, tr: Çekim, en: Photo shoot }
          - { id: everyday, tr: Günlük, en: Everyday }
      - id: person_count
        type: number
        text: { tr: "Kaç kişi için?", en: "For how many people?" }
      - id: false_lashes
        type: choice
        text: { tr: "Takma kirpik de olsun mu?", en: "Do you want false lashes too?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - &appointment_location
        id: appointment_location
        type: choice
        text: { tr: "Hizmeti nerede almak istersin?", en: "Where should the appointment be?" }
        options:
          - { id: customer_address, tr: Benim adresimde, en: At my address }
          - { id: provider_address, tr: Salonda, en: At the salon }
          - { id: no_preference, tr: Fark etmez, en: No preference }

  - slug: manicure-pedicure
    number: 151
    name: { tr: Manikür ve pedikür, en: Manicure and pedicure }
    artwork: nails
    synonyms:
      tr: [manikürcü, tırnakçı, protez tırnak, kalıcı oje, jel tırnak]
      en: [nail technician, gel nails, nail extensions, nail art]
    questions:
      - id: nail_area
        type: choice
        text: { tr: "Hangisini istiyorsun?", en: "Which do you want?" }
        options:
          - { id: manicure, tr: Manikür, en: Manicure }
          - { id: pedicure, tr: Pedikür, en: Pedicure }
          - { id: both, tr: İkisi de, en: Both }
      - id: nail_finish
        type: choice
        text: { tr: "Hangi uygulama olsun?", en: "Which finish do you want?" }
        options:
          - { id: no_polish, tr: Yalnızca bakım, en: No polish }
          - { id: regular_polish, tr: Klasik oje, en: Regular polish }
          - { id: gel_polish, tr: Kalıcı oje, en: Gel polish }
          - { id: extensions, tr: Protez tırnak, en: Extensions }
          - { id: nail_art, tr: Desenli tırnak, en: Nail art }
      - id: needs_removal
        type: choice
        text: { tr: "Çıkarılacak kalıcı oje veya protez var mı?", en: "Is there old gel or an extension to remove?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - *appointment_location

  - slug: facial
    number: 152
    name: { tr: Cilt bakımı, en: Facial }
    artwork: lotion
    synonyms:
      tr: [yüz bakımı, cilt temizliği, hydrafacial, peeling]
      en: [skin care, deep cleansing, esthetician]
    questions:
      - id: facial_type
        type: choice
        text: { tr: "Hangi bakımı istiyorsun?", en: "Which facial do you want?" }
        options:
          - { id: classic, tr: Klasik bakım, en: Classic }
          - { id: deep_cleansing, tr: Derin temizlik, en: Deep cleansing }
          - { id: hydrating, tr: Nem bakımı, en: Hydrating }
          - { id: device_assisted, tr: Cihazlı bakım, en: Device-assisted }
          - { id: firming, tr: Sıkılaştırıcı bakım, en: Firming }
      - &treatment_count
        id: session_count
        type: number
        text: { tr: "Kaç seans için fiyat istiyorsun?", en: "How many sessions should the quote cover?" }
      - *appointment_location

  - slug: hair-removal
    number: 153
    name: { tr: Ağda ve epilasyon, en: Waxing and hair removal }
    artwork: razor
    synonyms:
      tr: [ağdacı, sir ağda, lazer epilasyon, iğneli epilasyon, eve ağda]
      en: [waxing, laser hair removal, sugaring]
    questions:
      - id: method
        type: choice
        text: { tr: "Hangi yöntemi istiyorsun?", en: "Which method do you want?" }
        options:
          - { id: waxing, tr: Ağda, en: Waxing }
          - { id: laser, tr: Lazer, en: Laser }
          - { id: electrolysis, tr: İğneli epilasyon, en: Electrolysis }
      - id: body_area
        type: choice
        text: { tr: "Hangi bölge için?", en: "For which area?" }
        options:
          - { id: face, tr: Yüz, en: Face }
          - { id: arms_or_underarms, tr: Kol veya koltuk altı, en: Arms or underarms }
          - { id: legs, tr: Bacak, en: Legs }
          - { id: back_or_chest, tr: Sırt veya göğüs, en: Back or chest }
          - { id: several_areas, tr: Birkaç bölge, en: Several areas }
          - { id: full_body, tr: Tüm vücut, en: Full body }
      - *treatment_count
      - id: professional_preference
        type: choice
        text: { tr: "Uzman tercihin var mı?", en: "Do you have a preference for the professional?" }
        options:
          - { id: female, tr: Kadın, en: Female }
          - { id: male, tr: Erkek, en: Male }
          - { id: no_preference, tr: Fark etmez, en: No preference }

  - slug: brows-lashes
    number: 154
    name: { tr: Kaş ve kirpik, en: Brows and lashes }
    artwork: sparkles
    synonyms:
      tr: [ipek kirpik, kirpik lifting, kaş alma, kaş laminasyonu, microblading, kalıcı makyaj]
      en: [lash extensions, lash lift, brow shaping, permanent makeup]
    questions:
      - id: treatment
        type: choice
        text: { tr: "Hangi uygulamayı istiyorsun?", en: "Which treatment do you want?" }
        options:
          - { id: brow_shaping, tr: Kaş şekillendirme, en: Brow shaping }
          - { id: brow_lamination, tr: Kaş laminasyonu, en: Brow lamination }
          - { id: microblading, tr: Microblading, en: Microblading }
          - { id: lash_lift, tr: Kirpik lifting, en: Lash lift }
          - { id: lash_extensions, tr: İpek kirpik, en: Lash extensions }
      - id: application
        type: choice
        text: { tr: "Yeni uygulama mı, yenileme mi?", en: "Is it new or a touch-up?" }
        options:
          - { id: new_application, tr: Yeni uygulama, en: New application }
          - { id: touch_up, tr: Yenileme, en: Touch-up }
          - { id: remove_and_redo, tr: Çıkarıp yeniden yapma, en: Remove and redo }
      - *appointment_location
