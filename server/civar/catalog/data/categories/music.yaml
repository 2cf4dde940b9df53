slug: music
number: 15
group: education
name: { tr: Müzik, en: Music }
artwork: music
synonyms:
  tr: [müzik dersi, müzik öğretmeni, enstrüman kursu]
  en: [music lessons, music teacher, instrument]
services:
  - slug: guitar-lessons
    number: 140
    name: { tr: Gitar dersi, en: Guitar lessons }
    artwork: music
    synonyms:
      tr: [gitar hocası, gitar kursu, elektro gitar, bas gitar, ukulele]
      en: [guitar teacher, bass lessons, learn guitar]
    questions:
      - id: guitar_type
        type: choice
        text: { tr: "Hangi tür gitar?", en: "Which kind of guitar?" }
        options:
          - { id: classical, tr: Klasik, en: Classical }
          - { id: acoustic, tr: Akustik, en: Acoustic }
          - { id: electric, tr: Elektro, en: Electric }
          - { id: bass, tr: Bas, en: Bass }
          - { id: ukulele, tr: Ukulele, en: Ukulele }
      - &learner
        id: learner
        type: choice
        text: { tr: "Dersi kim alacak?", en: "Who will take the lessons?" }
        options:
          - { id: child, tr: Çocuk, en: A child }
          - { id: teenager, tr: Genç, en: A teenager }
          - { id: adult, tr: Yetişkin, en: An adult }
          - { id: small_group, tr: Küçük bir grup, en: A small group }
      - &skill_level
        id: skill_level
        type: choice
        text: { tr: "Şu anki seviye nedir?", en: "What is the current level?" }
        options:
          - { id: complete_beginner, tr: Sıfırdan başlangıç, en: Complete beginner }
          - { id: basic, tr: Temel, en: Basic }
          - { id: intermediate, tr: Orta, en: Intermediate }
          - { id: advanced, tr: İleri, en: Advanced }
      - &lesson_location
        id: lesson_location
        type: choice
        text: { tr: "Dersler nerede olsun?", en: "Where should the lessons be?" }
        options:
          - { id: customer_address, tr: Benim adresimde, en: At my address }
          - { id: provider_address, tr: Eğitmenin yerinde, en: At the teacher's place }
          - { id: online, tr: Online, en: Online }
          - { id: no_preference, tr: Fark etmez, en: No preference }
      - &weekly_frequency
        id: weekly_frequency
        type: choice
        text: { tr: "Haftada kaç gün düşünüyorsun?", en: "How many days a week?" }
        options:
          - { id: one_day, tr: "1 gün", en: "1 day" }
          - { id: two_days, tr: "2 gün", en: "2 days" }
          - { id: three_days, tr: "3 gün", en: "3 days" }
          - { id: four_or_more_days, tr: "4 gün veya daha fazla", en: "4 days or more" }
          - { id: once, tr: Tek seferlik, en: Just once }

  - slug: piano-lessons
    number: 141
    name: { tr: Piyano dersi, en: Piano lessons }
    artwork: piano
    synonyms:
      tr: [piyano öğretmeni, piyano kursu, org dersi, solfej]
      en: [piano teacher, keyboard lessons, learn piano]
    questions:
      - *learner
      - *skill_level
      - &has_instrument
        id: has_instrument
        type: choice
        text: { tr: "Enstrümanın var mı?", en: "Do you have an instrument?" }
        options:
          - { id: owned, tr: "Evet, var", en: "Yes, I have one" }
          - { id: plans_to_buy, tr: Almayı düşünüyorum, en: I plan to buy one }
          - { id: from_provider, tr: Eğitmen sağlasın, en: The teacher should provide one }
      - *lesson_location
      - *weekly_frequency

  - slug: violin-lessons
    number: 142
    name: { tr: Keman dersi, en: Violin lessons }
    artwork: violin
    synonyms:
      tr: [keman hocası, keman kursu, keman öğretmeni]
      en: [violin teacher, learn violin]
    questions:
      - *learner
      - *skill_level
      - *has_instrument
      - *lesson_location
      - *weekly_frequency

  - slug: baglama-lessons
    number: 143
    name: { tr: Bağlama dersi, en: Bağlama lessons }
    artwork: music
    synonyms:
      tr: [saz dersi, saz kursu, bağlama hocası, türkü çalmak, şelpe]
      en: [saz lessons, baglama teacher, turkish folk music]
    questions:
      - id: baglama_type
        type: choice
        text: { tr: "Hangi tür bağlama?", en: "Which kind of bağlama?" }
        options:
          - { id: short_neck, tr: Kısa sap, en: Short neck }
          - { id: long_neck, tr: Uzun sap, en: Long neck }
          - { id: electric, tr: Elektro bağlama, en: Electric }
      - *learner
      - *skill_level
      - *lesson_location
      - *weekly_frequency

  - slug: singing-lessons
    number: 144
    name: { tr: Şan dersi, en: Singing lessons }
    artwork: microphone
    synonyms:
      tr: [ses eğitimi, vokal koçu, şan hocası, şarkı söylemek]
      en: [vocal coach, voice lessons, singing teacher]
    questions:
      - id: genre
        type: choice
        text: { tr: "Hangi tarzda söylemek istiyorsun?", en: "Which style do you want to sing?" }
        options:
          - { id: pop, tr: Pop, en: Pop }
          - { id: rock_or_jazz, tr: Rock veya caz, en: Rock or jazz }
          - { id: turkish_folk, tr: Türk halk müziği, en: Turkish folk }
          - { id: turkish_classical, tr: Türk sanat müziği, en: Turkish classical }
          - { id: opera_or_musical, tr: Opera veya müzikal, en: Opera or musical }
      - *learner
      - *skill_level
      - *lesson_location
      - *weekly_frequency
