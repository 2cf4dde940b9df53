slug: languages
number: 14
group: education
name: { tr: Yabancı dil, en: Languages }
artwork: letters
synonyms:
  tr: [dil kursu, dil dersi, yabancı dil öğretmeni]
  en: [language lessons, language teacher]
services:
  - slug: english-lessons
    number: 134
    name: { tr: İngilizce özel dersi, en: English lessons }
    artwork: letters
    synonyms:
      tr: [ingilizce öğretmeni, ingilizce hocası, ingilizce kursu, konuşma pratiği, iş ingilizcesi]
      en: [english tutor, speaking practice, business english]
    questions:
      - id: goal
        type: choice
        text: { tr: "İngilizce ne için gerekiyor?", en: "What is the English for?" }
        options:
          - { id: general_english, tr: Genel İngilizce, en: General English }
          - { id: speaking_practice, tr: Konuşma pratiği, en: Speaking practice }
          - { id: school_support, tr: Okula destek, en: School support }
          - { id: work, tr: İş hayatı, en: Work }
      - &learner
        id: learner
        type: choice
        text: { tr: "Dersi kim alacak?", en: "Who will take the lessons?" }
        options:
          - { id: child, tr: Çocuk, en: A child }
          - { id: teenager, tr: Genç, en: A teenager }
          - { id: adult, tr: Yetişkin, en: An adult }
          - { id: small_group, tr: Küçük bir grup, en: A small group }
      - &language_level
        id: language_level
        type: choice
        text: { tr: "Şu anki dil seviyesi nedir?", en: "What is the current language level?" }
        options:
          - { id: complete_beginner, tr: Sıfırdan başlangıç, en: Complete beginner }
          - { id: basic, tr: Temel (A1–A2), en: Basic (A1–A2) }
          - { id: intermediate, tr: Orta (B1–B2), en: Intermediate (B1–B2) }
          - { id: advanced, tr: İleri (C1–C2), en: Advanced (C1–C2) }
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

  - slug: english-exam-preparation
    number: 135
    name: { tr: "IELTS, TOEFL ve YDS hazırlık", en: "IELTS, TOEFL and YDS preparation" }
    artwork: graduation
    synonyms:
      tr: [ielts hocası, toefl dersi, yds kursu, yökdil, hazırlık atlama, ingilizce yeterlik]
      en: [english exam, proficiency exam, pte]
    questions:
      - id: exam
        type: choice
        text: { tr: "Hangi sınava hazırlanıyorsun?", en: "Which exam are you preparing for?" }
        options:
          - { id: ielts, tr: IELTS, en: IELTS }
          - { id: toefl, tr: TOEFL, en: TOEFL }
          - { id: yds_or_yokdil, tr: YDS veya YÖKDİL, en: YDS or YÖKDİL }
          - { id: pte, tr: PTE, en: PTE }
          - { id: university_proficiency, tr: Hazırlık atlama, en: University proficiency }
      - *language_level
      - *lesson_location
      - *weekly_frequency
      - id: target_score
        type: text
        text: { tr: "Hedef puanın kaç?", en: "What is your target score?" }

  - slug: german-lessons
    number: 136
    name: { tr: Almanca özel dersi, en: German lessons }
    artwork: speaking
    synonyms:
      tr: [almanca öğretmeni, almanca kursu, goethe sınavı, aile birleşimi almanca, telc]
      en: [german tutor, goethe exam, learn german]
    questions:
      - id: goal
        type: choice
        text: { tr: "Almanca ne için gerekiyor?", en: "What is the German for?" }
        options:
          - { id: general_german, tr: Genel Almanca, en: General German }
          - { id: family_reunion_exam, tr: Aile birleşimi sınavı, en: Family reunion exam }
          - { id: certificate_exam, tr: "Goethe, telc veya TestDaF", en: "Goethe, telc or TestDaF" }
          - { id: school_support, tr: Okula destek, en: School support }
          - { id: work, tr: İş hayatı, en: Work }
      - *language_level
      - *lesson_location
      - *weekly_frequency

  - slug: other-language-lessons
    number: 137
    name: { tr: Diğer dillerde özel ders, en: Lessons in other languages }
    artwork: globe
    synonyms:
      tr: [fransızca, ispanyolca, rusça, arapça, italyanca, çince, japonca, korece]
      en: [french, spanish, russian, arabic, italian, chinese, japanese, korean]
    questions:
      - id: language
        type: choice
        text: { tr: "Hangi dili öğrenmek istiyorsun?", en: "Which language do you want to learn?" }
        options:
          - { id: french, tr: Fransızca, en: French }
          - { id: spanish, tr: İspanyolca, en: Spanish }
          - { id: russian, tr: Rusça, en: Russian }
          - { id: arabic, tr: Arapça, en: Arabic }
          - { id: italian, tr: İtalyanca, en: Italian }
          - { id: other, tr: Başka bir dil, en: Another language }
      - *learner
      - *language_level
      - *lesson_location
      - *weekly_frequency

  - slug: turkish-for-foreigners
    number: 138
    name: { tr: Yabancılar için Türkçe, en: Turkish for foreigners }
    artwork: chat
    synonyms:
      tr: [yabancılara türkçe, tömer hazırlık, türkçe konuşma pratiği]
      en: [learn turkish, turkish lessons, turkish teacher, tomer exam]
    questions:
      - id: teaching_language
        type: choice
        text: { tr: "Ders hangi dilde anlatılsın?", en: "Which language should the teacher explain in?" }
        options:
          - { id: turkish_only, tr: Yalnızca Türkçe, en: Turkish only }
          - { id: english, tr: İngilizce, en: English }
          - { id: arabic, tr: Arapça, en: Arabic }
          - { id: russian, tr: Rusça, en: Russian }
          - { id: persian, tr: Farsça, en: Persian }
          - { id: other, tr: Başka bir dil, en: Another language }
      - *language_level
      - *lesson_location
      - *weekly_frequency

  - slug: translation
    number: 139
    name: { tr: Çeviri ve tercüme, en: Translation }
    artwork: pen
    synonyms:
      tr: [tercüman, çevirmen, yeminli tercüme, noter onaylı çeviri, belge çevirisi]
      en: [translator, sworn translation, notarized translation]
    questions:
      - id: document_type
        type: choice
        text: { tr: "Ne çevrilecek?", en: "What needs translating?" }
        options:
          - { id: official_document, tr: Resmî belge, en: Official document }
          - { id: contract, tr: Sözleşme, en: Contract }
          - { id: academic_text, tr: Akademik metin, en: Academic text }
          - { id: technical_text, tr: Teknik metin, en: Technical text }
          - { id: website_or_marketing, tr: Web sitesi veya tanıtım, en: Website or marketing }
      - id: page_count
        type: number
        text: { tr: "Yaklaşık kaç sayfa?", en: "About how many pages?" }
      - id: certification
        type: choice
        text: { tr: "Onay gerekiyor mu?", en: "Does it need certification?" }
        options:
          - { id: not_needed, tr: Gerekmiyor, en: Not needed }
          - { id: sworn_translator, tr: Yeminli tercüman onayı, en: Sworn translator }
          - { id: notarized, tr: Noter onayı, en: Notarized }
          - { id: notarized_with_apostille, tr: Noter ve apostil, en: Notarized with apostille }
      - id: language_pair
        type: text
        text: { tr: "Hangi dilden hangi dile?", en: "From which language into which?" }
