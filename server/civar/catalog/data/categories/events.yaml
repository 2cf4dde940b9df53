slug: events
number: 22
group: events-design-it
name: { tr: Etkinlik, en: Events }
artwork: events
synonyms:
  tr: [organizasyon, organizasyon firması, organizatör, kutlama, parti]
  en: [event planner, party, celebration]
services:
  - slug: wedding-planning
    number: 176
    name: { tr: Düğün organizasyonu, en: Wedding planning }
    artwork: bride
    synonyms:
      tr: [düğün organizatörü, kır düğünü, nikah organizasyonu, düğün süsleme, sünnet düğünü]
      en: [wedding planner, wedding decoration, outdoor wedding]
    questions:
      - id: ceremony
        type: choice
        text: { tr: "Hangi tören için?", en: "Which ceremony is it?" }
        options:
          - { id: wedding, tr: Düğün, en: Wedding }
          - { id: civil_ceremony, tr: Nikâh, en: Civil ceremony }
          - { id: circumcision_feast, tr: Sünnet düğünü, en: Circumcision feast }
      - &guest_count
        id: guest_count
        type: number
        text: { tr: "Yaklaşık kaç kişi katılacak?", en: "About how many guests?" }
      - &venue
        id: venue
        type: choice
        text: { tr: "Etkinlik nerede olacak?", en: "Where will the event be?" }
        options:
          - { id: at_home, tr: Evde, en: At home }
          - { id: at_hall_or_restaurant, tr: Salonda veya restoranda, en: At a hall or restaurant }
          - { id: outdoors, tr: Açık havada, en: Outdoors }
          - { id: at_workplace, tr: İş yerinde, en: At a workplace }
          - { id: venue_needed, tr: Mekân da arıyorum, en: I need a venue too }
      - id: scope
        type: choice
        text: { tr: "Neler dahil olsun?", en: "What should be included?" }
        options:
          - { id: decoration_only, tr: Yalnızca süsleme, en: Decoration only }
          - { id: decoration_and_music, tr: Süsleme ve müzik, en: Decoration and music }
          - { id: decoration_music_and_food, tr: "Süsleme, müzik ve ikram", en: "Decoration, music and food" }
          - { id: full_planning, tr: Baştan sona her şey, en: Full planning }

  - slug: engagement-planning
    number: 177
    name: { tr: "Söz, nişan ve kına organizasyonu", en: Engagement and henna night planning }
    artwork: ring
    synonyms:
      tr: [kına gecesi, nişan masası, söz süsleme, kız isteme, evlilik teklifi, kına tahtı]
      en: [engagement party, henna night, marriage proposal]
    questions:
      - id: ceremony
        type: choice
        text: { tr: "Hangi tören için?", en: "Which ceremony is it?" }
        options:
          - { id: promise_ceremony, tr: Söz veya isteme, en: Promise ceremony }
          - { id: engagement, tr: Nişan, en: Engagement }
          - { id: henna_night, tr: Kına gecesi, en: Henna night }
          - { id: marriage_proposal, tr: Evlilik teklifi, en: Marriage proposal }
      - *guest_count
      - *venue
      - id: scope
        type: choice
        text: { tr: "Neler dahil olsun?", en: "What should be included?" }
        options:
          - { id: table_and_backdrop, tr: Masa ve arka fon, en: Table and backdrop }
          - { id: decoration_and_seating, tr: Süsleme ve sandalyeler, en: Decoration and seating }
          - { id: decoration_music_and_show, tr: "Süsleme, müzik ve gösteri", en: "Decoration, music and show" }
          - { id: full_planning, tr: Baştan sona her şey, en: Full planning }

  - slug: birthday-party
    number: 178
    name: { tr: Doğum günü ve parti organizasyonu, en: Birthday and party planning }
    artwork: balloon
    synonyms:
      tr: [doğum günü süsleme, balon süsleme, baby shower, diş buğdayı, cinsiyet partisi]
      en: [birthday party, balloon decoration, baby shower]
    questions:
      - id: party_type
        type: choice
        text: { tr: "Ne kutlanıyor?", en: "What are you celebrating?" }
        options:
          - { id: child_birthday, tr: Çocuk doğum günü, en: Child's birthday }
          - { id: adult_birthday, tr: Yetişkin doğum günü, en: Adult's birthday }
          - { id: baby_party, tr: Bebek partisi, en: Baby party }
          - { id: graduation, tr: Mezuniyet, en: Graduation }
          - { id: other, tr: Başka bir kutlama, en: Another occasion }
      - *guest_count
      - *venue
      - id: scope
        type: choice
        text: { tr: "Neler dahil olsun?", en: "What should be included?" }
        options:
          - { id: decoration_only, tr: Yalnızca süsleme, en: Decoration only }
          - { id: decoration_and_cake, tr: Süsleme ve pasta, en: Decoration and cake }
          - { id: decoration_food_and_entertainment, tr: "Süsleme, ikram ve eğlence", en: "Decoration, food and entertainment" }
      - id: theme
        type: text
        text: { tr: "Aklında bir tema var mı?", en: "Do you have a theme in mind?" }

  - slug: corporate-events
    number: 179
    name: { tr: Kurumsal etkinlik, en: Corporate events }
    artwork: office
    synonyms:
      tr: [açılış organizasyonu, bayi toplantısı, lansman, şirket yemeği, şirket pikniği]
      en: [company event, grand opening, product launch, team building]
    questions:
      - id: corporate_event_type
        type: choice
        text: { tr: "Ne tür bir etkinlik?", en: "What kind of event is it?" }
        options:
          - { id: opening, tr: Açılış, en: Opening }
          - { id: launch, tr: Lansman, en: Launch }
          - { id: meeting_or_seminar, tr: Toplantı veya seminer, en: Meeting or seminar }
          - { id: dinner_or_celebration, tr: Yemek veya kutlama, en: Dinner or celebration }
          - { id: team_building, tr: Ekip etkinliği, en: Team building }
      - *guest_count
      - *venue
      - &event_hours
        id: event_hours
        type: number
        text: { tr: "Kaç saat sürecek?", en: "How many hours will it last?" }
        unit: { tr: saat, en: hours }
      - id: equipment
        type: choice
        text: { tr: "Teknik ekipman gerekiyor mu?", en: "Do you need technical equipment?" }
        options:
          - { id: not_needed, tr: Gerekmiyor, en: Not needed }
          - { id: sound_system, tr: Ses sistemi, en: Sound system }
          - { id: sound_and_screen, tr: Ses ve ekran, en: Sound and screen }
          - { id: stage_sound_and_lighting, tr: "Sahne, ses ve ışık", en: "Stage, sound and lighting" }

  - slug: dj-live-music
    number: 180
    name: { tr: DJ ve canlı müzik, en: DJ and live music }
    artwork: headphone
    synonyms:
      tr: [dj kiralama, düğün orkestrası, müzisyen, davul zurna, bando, fasıl ekibi]
      en: [wedding dj, live band, musician]
    questions:
      - id: performer
        type: choice
        text: { tr: "Nasıl bir müzik istiyorsun?", en: "Who should perform?" }
        options:
          - { id: dj, tr: DJ, en: DJ }
          - { id: soloist_or_small_band, tr: Solist veya küçük grup, en: Soloist or small band }
          - { id: full_band, tr: Orkestra, en: Full band }
          - { id: drum_and_zurna, tr: Davul zurna, en: Drum and zurna }
          - { id: marching_band, tr: Bando, en: Marching band }
          - { id: fasil_ensemble, tr: Fasıl ekibi, en: Fasıl ensemble }
      - id: event_type
        type: choice
        text: { tr: "Ne tür bir etkinlik?", en: "What kind of event is it?" }
        options:
          - { id: wedding, tr: Düğün veya nikâh, en: Wedding }
          - { id: engagement_or_henna_night, tr: "Söz, nişan veya kına", en: Engagement or henna night }
          - { id: birthday_or_party, tr: Doğum günü veya parti, en: Birthday or party }
          - { id: circumcision_or_mevlit, tr: Sünnet veya mevlit, en: Circumcision feast or mevlit }
          - { id: corporate_event, tr: Kurumsal etkinlik, en: Corporate event }
          - { id: other, tr: Başka bir etkinlik, en: Another event }
      - *event_hours
      - *guest_count
      - id: sound_system
        type: choice
        text: { tr: "Ses sistemi gerekiyor mu?", en: "Do you need a sound system?" }
        options:
          - { id: needed, tr: "Evet, getirilsin", en: "Yes, bring one" }
          - { id: not_needed, tr: "Hayır, gerekmiyor", en: "No, not needed" }

  - slug: children-entertainer
    number: 181
    name: { tr: Palyaço ve animatör, en: Children's entertainer }
    artwork: clown
    synonyms:
      tr: [palyaço kiralama, sihirbaz, yüz boyama, maskot, çocuk eğlencesi]
      en: [clown, magician, face painting, mascot]
    questions:
      - id: entertainer
        type: choice
        text: { tr: "Hangi gösteriyi istiyorsun?", en: "Which act do you want?" }
        options:
          - { id: clown, tr: Palyaço, en: Clown }
          - { id: magician, tr: Sihirbaz, en: Magician }
          - { id: costumed_character, tr: Kostümlü karakter, en: Costumed character }
          - { id: face_painting_and_games, tr: Yüz boyama ve oyunlar, en: Face painting and games }
          - { id: bubble_show, tr: Köpük balon gösterisi, en: Bubble show }
      - id: child_count
        type: number
        text: { tr: "Yaklaşık kaç çocuk olacak?", en: "About how many children?" }
      - id: age_group
        type: choice
        text: { tr: "Çocuklar kaç yaşında?", en: "How old are the children?" }
        options:
          - { id: under_4, tr: "4 yaşından küçük", en: Under 4 }
          - { id: four_to_six, tr: "4–6 yaş", en: "4–6 years" }
          - { id: seven_or_older, tr: "7 yaş ve üzeri", en: "7 or older" }
          - { id: mixed_ages, tr: Karışık, en: Mixed ages }
      - *event_hours
