slug: lessons
number: 13
group: education
name: { tr: Özel ders, en: Tutoring }
artwork: lessons
synonyms:
  tr: [özel ders, öğretmen, özel hoca, takviye ders, etüt]
  en: [tutor, private lessons, teacher]
services:
  - slug: math-tutoring
    number: 126
    name: { tr: Matematik özel dersi, en: Math tutoring }
    artwork: abacus
    synonyms:
      tr: [matematik öğretmeni, matematik hocası, mat dersi, geometri, kalkülüs]
      en: [math tutor, maths, geometry, algebra, calculus]
    questions:
      - &school_level
        id: school_level
        type: choice
        text: { tr: "Öğrenci hangi seviyede?", en: "What level is the student at?" }
        options:
          - { id: primary_school, tr: İlkokul, en: Primary school }
          - { id: middle_school, tr: Ortaokul, en: Middle school }
          - { id: high_school, tr: Lise, en: High school }
          - { id: university, tr: Üniversite, en: University }
          - { id: graduate, tr: Mezun, en: Graduate }
      - &study_goal
        id: study_goal
        type: choice
        text: { tr: "Derslerin amacı ne?", en: "What are the lessons for?" }
        options:
          - { id: school_support, tr: Okula destek, en: School support }
          - { id: exam_preparation, tr: Sınava hazırlık, en: Exam preparation }
          - { id: learning_basics, tr: Temelden başlamak, en: Learning the basics }
          - { id: advanced_study, tr: İleri seviye çalışma, en: Advanced study }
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

  - slug: science-tutoring
    number: 127
    name: { tr: Fen dersleri, en: Science tutoring }
    artwork: test_tube
    synonyms:
      tr: [fen bilimleri, fizik özel ders, kimya özel ders, biyoloji özel ders, fen öğretmeni, fizik hocası]
      en: [physics tutor, chemistry tutor, biology tutor]
    questions:
      - id: subject
        type: choice
        text: { tr: "Hangi ders?", en: "Which subject?" }
        options:
          - { id: general_science, tr: Fen bilimleri, en: General science }
          - { id: physics, tr: Fizik, en: Physics }
          - { id: chemistry, tr: Kimya, en: Chemistry }
          - { id: biology, tr: Biyoloji, en: Biology }
          - { id: several_subjects, tr: Birden fazla ders, en: Several subjects }
      - *school_level
      - *study_goal
      - *lesson_location
      - *weekly_frequency

  - slug: humanities-tutoring
    number: 128
    name: { tr: Türkçe ve sosyal dersleri, en: Turkish and social studies tutoring }
    artwork: pen
    synonyms:
      tr: [türkçe öğretmeni, edebiyat özel ders, paragraf, dil bilgisi, tarih dersi, coğrafya dersi]
      en: [literature tutor, history tutor, geography tutor]
    questions:
      - id: subject
        type: choice
        text: { tr: "Hangi ders?", en: "Which subject?" }
        options:
          - { id: turkish, tr: Türkçe, en: Turkish }
          - { id: literature, tr: Edebiyat, en: Literature }
          - { id: social_studies, tr: Sosyal bilgiler, en: Social studies }
          - { id: history, tr: Tarih, en: History }
          - { id: geography, tr: Coğrafya, en: Geography }
      - *school_level
      - *study_goal
      - *lesson_location
      - *weekly_frequency

  - slug: primary-school-tutoring
    number: 129
    name: { tr: İlkokul takviye dersi, en: Primary school tutoring }
    artwork: teacher
    synonyms:
      tr: [sınıf öğretmeni, okuma yazma, ödev desteği, ödev ablası, ilkokul özel ders]
      en: [homework help, reading and writing, elementary tutor]
    questions:
      - id: grade
        type: choice
        text: { tr: "Öğrenci kaçıncı sınıfta?", en: "Which grade is the student in?" }
        options:
          - { id: preschool, tr: Okul öncesi, en: Preschool }
          - { id: grade_1, tr: "1. sınıf", en: Grade 1 }
          - { id: grade_2, tr: "2. sınıf", en: Grade 2 }
          - { id: grade_3, tr: "3. sınıf", en: Grade 3 }
          - { id: grade_4, tr: "4. sınıf", en: Grade 4 }
      - id: focus
        type: choice
        text: { tr: "En çok hangi konuda destek gerekiyor?", en: "What should the lessons focus on?" }
        options:
          - { id: reading_and_writing, tr: Okuma yazma, en: Reading and writing }
          - { id: math, tr: Matematik, en: Math }
          - { id: homework, tr: Ödev takibi, en: Homework }
          - { id: all_subjects, tr: Tüm dersler, en: All subjects }
      - *lesson_location
      - *weekly_frequency

  - slug: lgs-preparation
    number: 130
    name: { tr: LGS hazırlık, en: LGS exam preparation }
    artwork: teacher
    synonyms:
      tr: [lgs özel ders, lgs matematik, liseye geçiş sınavı, yeni nesil soru, bursluluk sınavı]
      en: [high school entrance exam, lgs tutor]
    questions:
      - id: grade
        type: choice
        text: { tr: "Öğrenci kaçıncı sınıfta?", en: "Which grade is the student in?" }
        options:
          - { id: grade_5_or_6, tr: "5 veya 6. sınıf", en: Grade 5 or 6 }
          - { id: grade_7, tr: "7. sınıf", en: Grade 7 }
          - { id: grade_8, tr: "8. sınıf", en: Grade 8 }
      - id: subject
        type: choice
        text: { tr: "Hangi dersten destek gerekiyor?", en: "Which subject needs support?" }
        options:
          - { id: math, tr: Matematik, en: Math }
          - { id: science, tr: Fen bilimleri, en: Science }
          - { id: turkish, tr: Türkçe, en: Turkish }
          - { id: english, tr: İngilizce, en: English }
          - { id: history, tr: İnkılap tarihi, en: History }
          - { id: several_subjects, tr: Birden fazla ders, en: Several subjects }
      - *lesson_location
      - *weekly_frequency

  - slug: yks-preparation
    number: 131
    name: { tr: YKS hazırlık, en: YKS exam preparation }
    artwork: graduation
    synonyms:
      tr: [tyt, ayt, ydt, üniversite sınavı, yks özel ders, tyt matematik]
      en: [university entrance exam, yks tutor]
    questions:
      - id: track
        type: choice
        text: { tr: "Hangi alandan hazırlanılıyor?", en: "Which exam track?" }
        options:
          - { id: tyt_only, tr: Yalnızca TYT, en: TYT only }
          - { id: science_and_math, tr: Sayısal, en: Science and math }
          - { id: equal_weight, tr: Eşit ağırlık, en: Equal weight }
          - { id: humanities, tr: Sözel, en: Humanities }
          - { id: languages, tr: Dil, en: Languages }
      - id: grade
        type: choice
        text: { tr: "Öğrenci kaçıncı sınıfta?", en: "Which grade is the student in?" }
        options:
          - { id: grade_9_or_10, tr: "9 veya 10. sınıf", en: Grade 9 or 10 }
          - { id: grade_11, tr: "11. sınıf", en: Grade 11 }
          - { id: grade_12, tr: "12. sınıf", en: Grade 12 }
          - { id: graduate, tr: Mezun, en: Graduate }
      - *lesson_location
      - *weekly_frequency
      - id: subjects
        type: text
        text: { tr: "Hangi derslerden destek gerekiyor?", en: "Which subjects need support?" }

  - slug: kpss-ales-preparation
    number: 132
    name: { tr: "KPSS, ALES ve DGS hazırlık", en: "KPSS, ALES and DGS preparation" }
    artwork: clipboard
    synonyms:
      tr: [kpss özel ders, ales matematik, dgs hazırlık, ags, memurluk sınavı, dikey geçiş]
      en: [civil service exam, graduate entrance exam]
    questions:
      - id: exam
        type: choice
        text: { tr: "Hangi sınava hazırlanıyorsun?", en: "Which exam are you preparing for?" }
        options:
          - { id: kpss, tr: KPSS, en: KPSS }
          - { id: ales, tr: ALES, en: ALES }
          - { id: dgs, tr: DGS, en: DGS }
          - { id: ags, tr: AGS, en: AGS }
      - id: subject
        type: choice
        text: { tr: "Hangi bölümde destek istiyorsun?", en: "Which section do you need help with?" }
        options:
          - { id: quantitative, tr: Sayısal, en: Quantitative }
          - { id: verbal, tr: Sözel, en: Verbal }
          - { id: general_knowledge, tr: Genel kültür, en: General knowledge }
          - { id: subject_knowledge, tr: Alan bilgisi, en: Subject knowledge }
          - { id: several_sections, tr: Birden fazla bölüm, en: Several sections }
      - *lesson_location
      - *weekly_frequency

  - slug: coding-lessons
    number: 133
    name: { tr: Kodlama dersi, en: Coding lessons }
    artwork: developer
    synonyms:
      tr: [yazılım dersi, python dersi, robotik kodlama, programlama öğrenmek, excel dersi]
      en: [programming tutor, learn python, robotics, excel lessons]
    questions:
      - id: topic
        type: choice
        text: { tr: "Hangi konuda ders istiyorsun?", en: "Which topic should the lessons cover?" }
        options:
          - { id: robotics_and_scratch, tr: Robotik ve Scratch, en: Robotics and Scratch }
          - { id: python, tr: Python, en: Python }
          - { id: web_development, tr: Web geliştirme, en: Web development }
          - { id: java_or_c, tr: "Java, C veya C#", en: "Java, C or C#" }
          - { id: excel_and_data_analysis, tr: Excel ve veri analizi, en: Excel and data analysis }
          - { id: other, tr: Başka bir konu, en: Another topic }
      - id: learner
        type: choice
        text: { tr: "Dersi kim alacak?", en: "Who will take the lessons?" }
        options:
          - { id: child, tr: Çocuk, en: A child }
          - { id: teenager, tr: Genç, en: A teenager }
          - { id: adult, tr: Yetişkin, en: An adult }
          - { id: small_group, tr: Küçük bir grup, en: A small group }
      - id: skill_level
        type: choice
        text: { tr: "Şu anki seviye nedir?", en: "What is the current level?" }
        options:
          - { id: complete_beginner, tr: Sıfırdan başlangıç, en: Complete beginner }
          - { id: basic, tr: Temel, en: Basic }
          - { id: intermediate, tr: Orta, en: Intermediate }
          - { id: advanced, tr: İleri, en: Advanced }
      - *lesson_location
      - *weekly_frequency
