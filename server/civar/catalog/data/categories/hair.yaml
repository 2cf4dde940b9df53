slug: hair
number: 21
group: wellness
name: { tr: Kuaför, en: Hair }
artwork: haircut
synonyms:
  tr: [kuaför, saç, eve kuaför, saç tasarım]
  en: [hairdresser, hair salon, hair stylist]
services:
  - slug: haircut-styling
    number: 171
    name: { tr: Saç kesimi ve fön, en: Haircut and styling }
    artwork: scissors
    synonyms:
      tr: [kadın kuaförü, bayan kuaförü, saç kestirmek, fön, topuz, maşa]
      en: [haircut, blow-dry, updo]
    questions:
      - id: styling_type
        type: choice
        text: { tr: "Ne yaptırmak istiyorsun?", en: "What do you want done?" }
        options:
          - { id: cut, tr: Kesim, en: Cut }
          - { id: blow_dry_or_curls, tr: Fön veya maşa, en: Blow-dry or curls }
          - { id: cut_and_blow_dry, tr: Kesim ve fön, en: Cut and blow-dry }
          - { id: updo, tr: Topuz, en: Updo }
          - { id: braids, tr: Örgü, en: Braids }
      - &hair_length
        id: hair_length
        type: choice
        text: { tr: "Saçın ne kadar uzun?", en: "How long is your hair?" }
        options:
          - { id: short, tr: Kısa, en: Short }
          - { id: shoulder_length, tr: Omuz hizasında, en: Shoulder length }
          - { id: long, tr: Uzun, en: Long }
          - { id: waist_length_or_longer, tr: Belde veya daha uzun, en: Waist length or longer }
      - &person_count
        id: person_count
        type: number
        text: { tr: "Kaç kişi için?", en: "For how many people?" }
      - &appointment_location
        id: appointment_location
        type: choice
        text: { tr: "Hizmeti nerede almak istersin?", en: "Where should the appointment be?" }
        options:
          - { id: customer_address, tr: Benim adresimde, en: At my address }
          - { id: provider_address, tr: Salonda, en: At the salon }
          - { id: no_preference, tr: Fark etmez, en: No preference }

  - slug: barber
    number: 172
    name: { tr: Berber, en: Barber }
    artwork: barber
    synonyms:
      tr: [erkek kuaförü, saç sakal, sakal tıraşı, damat tıraşı, eve berber, çocuk tıraşı]
      en: [men's haircut, beard trim, shave]
    questions:
      - id: barber_service
        type: choice
        text: { tr: "Ne yaptırmak istiyorsun?", en: "What do you want done?" }
        options:
          - { id: haircut, tr: Saç kesimi, en: Haircut }
          - { id: beard_trim_or_shave, tr: Sakal tıraşı, en: Beard trim or shave }
          - { id: hair_and_beard, tr: Saç ve sakal, en: Hair and beard }
          - { id: child_haircut, tr: Çocuk tıraşı, en: Child's haircut }
          - { id: groom_package, tr: Damat tıraşı, en: Groom's package }
      - *person_count
      - *appointment_location

  - slug: hair-coloring
    number: 173
    name: { tr: Saç boyama, en: Hair coloring }
    artwork: haircut
    synonyms:
      tr: [dip boya, ombre, sombre, röfle, balyaj, saç boyatmak]
      en: [hair dye, highlights, balayage, root touch-up]
    questions:
      - id: coloring_type
        type: choice
        text: { tr: "Hangi işlemi istiyorsun?", en: "Which coloring do you want?" }
        options:
          - { id: root_touch_up, tr: Dip boya, en: Root touch-up }
          - { id: full_color, tr: Komple boya, en: Full color }
          - { id: highlights, tr: Röfle, en: Highlights }
          - { id: ombre_or_balayage, tr: Ombre veya balyaj, en: Ombre or balayage }
          - { id: color_correction, tr: Renk düzeltme, en: Color correction }
      - *hair_length
      - id: current_color
        type: choice
        text: { tr: "Saçında şu an boya var mı?", en: "Is your hair colored now?" }
        options:
          - { id: natural, tr: "Yok, doğal", en: "No, natural" }
          - { id: dyed, tr: Boyalı, en: Dyed }
          - { id: bleached, tr: Açıcıyla açılmış, en: Bleached }
          - { id: hennaed, tr: Kınalı, en: Hennaed }
      - *appointment_location

  - slug: hair-treatment
    number: 174
    name: { tr: Keratin ve saç bakımı, en: Keratin and hair care }
    artwork: lotion
    synonyms:
      tr: [keratin bakımı, brezilya fönü, saç botoksu, perma, saç düzleştirme]
      en: [brazilian blowout, hair straightening, perm]
    questions:
      - id: treatment
        type: choice
        text: { tr: "Hangi işlemi istiyorsun?", en: "Which treatment do you want?" }
        options:
          - { id: keratin_care, tr: Keratin bakımı, en: Keratin care }
          - { id: brazilian_blowout, tr: Brezilya fönü, en: Brazilian blowout }
          - { id: hair_botox, tr: Saç botoksu, en: Hair botox }
          - { id: perm, tr: Perma, en: Perm }
      - *hair_length
      - id: hair_texture
        type: choice
        text: { tr: "Saçının yapısı nasıl?", en: "What is your hair texture?" }
        options:
          - { id: straight, tr: Düz, en: Straight }
          - { id: wavy, tr: Dalgalı, en: Wavy }
          - { id: curly, tr: Kıvırcık, en: Curly }
      - *appointment_location

  - slug: bridal-hair
    number: 175
    name: { tr: Gelin saçı ve makyajı, en: Bridal hair and makeup }
    artwork: bride
    synonyms:
      tr: [gelin başı, gelin makyajı, gelin kuaförü, tesettür gelin başı, türban tasarım]
      en: [wedding hair, bridal makeup, bridal hijab styling]
    questions:
      - id: bridal_package
        type: choice
        text: { tr: "Neler dahil olsun?", en: "What should be included?" }
        options:
          - { id: hair_only, tr: Yalnızca saç, en: Hair only }
          - { id: makeup_only, tr: Yalnızca makyaj, en: Makeup only }
          - { id: hair_and_makeup, tr: Saç ve makyaj, en: Hair and makeup }
          - { id: hijab_styling_and_makeup, tr: Türban tasarımı ve makyaj, en: Hijab styling and makeup }
      - id: needs_trial
        type: choice
        text: { tr: "Prova istiyor musun?", en: "Do you want a trial?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - id: person_count
        type: number
        text: { tr: "Gelin dahil kaç kişi hazırlanacak?", en: "How many people, including the bride?" }
      - *appointment_location
