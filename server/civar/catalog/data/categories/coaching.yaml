slug: coaching
number: 16
group: education
name: { tr: Koçluk, en: Coaching }
artwork: brain
synonyms:
  tr: [koç, kişisel gelişim, mentor, eğitmen]
  en: [coach, personal development, mentor]
services:
  - slug: driving-lessons
    number: 145
    name: { tr: Direksiyon dersi, en: Driving lessons }
    artwork: car
    synonyms:
      tr: [direksiyon hocası, özel direksiyon, sürüş eğitimi, park etmeyi öğrenmek, araba sürmeyi öğrenmek]
      en: [driving instructor, parking practice, learn to drive]
    questions:
      - id: has_license
        type: choice
        text: { tr: "Ehliyetin var mı?", en: "Do you have a driving license?" }
        options:
          - { id: licensed, tr: "Var, pratik yapmak istiyorum", en: "Yes, I want practice" }
          - { id: preparing, tr: "Yok, sınava hazırlanıyorum", en: "No, I am preparing for the test" }
      - id: transmission
        type: choice
        text: { tr: "Hangi vites?", en: "Which transmission?" }
        options:
          - { id: manual, tr: Manuel, en: Manual }
          - { id: automatic, tr: Otomatik, en: Automatic }
      - id: vehicle
        type: choice
        text: { tr: "Hangi araçla çalışmak istersin?", en: "Which car do you want to use?" }
        options:
          - { id: provider_car, tr: Eğitmenin aracı, en: The instructor's car }
          - { id: customer_car, tr: Kendi aracım, en: My own car }
      - id: lesson_hours
        type: number
        text: { tr: "Toplam kaç saat ders istiyorsun?", en: "How many hours of lessons in total?" }
        unit: { tr: saat, en: hours }

  - slug: study-coaching
    number: 146
    name: { tr: Öğrenci koçluğu, en: Study coaching }
    artwork: graduation
    synonyms:
      tr: [eğitim koçu, sınav koçu, yks koçu, lgs koçu, ders programı, tercih danışmanlığı]
      en: [study coach, exam coach, study plan]
    questions:
      - id: school_level
        type: choice
        text: { tr: "Öğrenci hangi seviyede?", en: "What level is the student at?" }
        options:
          - { id: primary_school, tr: İlkokul, en: Primary school }
          - { id: middle_school, tr: Ortaokul, en: Middle school }
          - { id: high_school, tr: Lise, en: High school }
          - { id: university, tr: Üniversite, en: University }
          - { id: graduate, tr: Mezun, en: Graduate }
      - id: goal
        type: choice
        text: { tr: "Hangi konuda destek gerekiyor?", en: "What is the coaching for?" }
        options:
          - { id: lgs, tr: LGS, en: LGS }
          - { id: yks, tr: YKS, en: YKS }
          - { id: study_habits, tr: Ders çalışma düzeni, en: Study habits }
          - { id: school_choice, tr: Okul ve bölüm tercihi, en: Choosing a school or major }
      - &session_location
        id: session_location
        type: choice
        text: { tr: "Görüşmeler nerede olsun?", en: "Where should the sessions be?" }
        options:
          - { id: customer_address, tr: Benim adresimde, en: At my address }
          - { id: provider_address, tr: Uzmanın ofisinde, en: At the professional's office }
          - { id: online, tr: Online, en: Online }
          - { id: no_preference, tr: Fark etmez, en: No preference }
      - id: program_duration
        type: choice
        text: { tr: "Ne kadar süre çalışmak istiyorsun?", en: "How long should the program last?" }
        options:
          - { id: one_month, tr: "1 ay", en: "1 month" }
          - { id: three_months, tr: "3 ay", en: "3 months" }
          - { id: six_months, tr: "6 ay", en: "6 months" }
          - { id: one_year, tr: "1 yıl", en: "1 year" }

  - slug: life-career-coaching
    number: 147
    name: { tr: Yaşam ve kariyer koçluğu, en: Life and career coaching }
    artwork: compass
    synonyms:
      tr: [yaşam koçu, kariyer koçu, yönetici koçu, mülakat hazırlığı, cv hazırlama]
      en: [life coach, career coach, interview preparation, resume help]
    questions:
      - id: topic
        type: choice
        text: { tr: "Hangi konuda çalışmak istiyorsun?", en: "What do you want to work on?" }
        options:
          - { id: career_change, tr: Kariyer değişikliği, en: Career change }
          - { id: resume_and_interviews, tr: CV ve mülakat, en: Resume and interviews }
          - { id: leadership, tr: Liderlik, en: Leadership }
          - { id: time_management, tr: Zaman yönetimi, en: Time management }
          - { id: personal_goals, tr: Kişisel hedefler, en: Personal goals }
      - *session_location
      - id: session_count
        type: choice
        text: { tr: "Kaç görüşme için fiyat istiyorsun?", en: "How many sessions should the quote cover?" }
        options:
          - { id: one_session, tr: Tek görüşme, en: One session }
          - { id: two_to_four, tr: "2–4 görüşme", en: "2–4 sessions" }
          - { id: five_to_eight, tr: "5–8 görüşme", en: "5–8 sessions" }
          - { id: nine_or_more, tr: "9 veya daha fazla", en: "9 or more" }

  - slug: public-speaking-lessons
    number: 148
    name: { tr: Diksiyon ve hitabet dersi, en: Diction and public speaking }
    artwork: speaking
    synonyms:
      tr: [diksiyon kursu, güzel konuşma, etkili iletişim, sunum teknikleri, topluluk önünde konuşma]
      en: [elocution, presentation skills, speaking coach]
    questions:
      - id: goal
        type: choice
        text: { tr: "Neyi geliştirmek istiyorsun?", en: "What do you want to improve?" }
        options:
          - { id: everyday_speech, tr: Günlük konuşma, en: Everyday speech }
          - { id: presentations_and_meetings, tr: Sunum ve toplantılar, en: Presentations and meetings }
          - { id: interviews, tr: Mülakat, en: Interviews }
          - { id: broadcasting, tr: Spikerlik ve seslendirme, en: Broadcasting and voice-over }
      - &learner
        id: learner
        type: choice
        text: { tr: "Dersi kim alacak?", en: "Who will take the lessons?" }
        options:
          - { id: child, tr: Çocuk, en: A child }
          - { id: teenager, tr: Genç, en: A teenager }
          - { id: adult, tr: Yetişkin, en: An adult }
          - { id: small_group, tr: Küçük bir grup, en: A small group }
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

  - slug: chess-lessons
    number: 149
    name: { tr: Satranç dersi, en: Chess lessons }
    artwork: chess
    synonyms:
      tr: [satranç hocası, satranç antrenörü, satranç kursu, turnuva hazırlığı]
      en: [chess coach, chess tutor, learn chess]
    questions:
      - *learner
      - id: chess_level
        type: choice
        text: { tr: "Şu anki seviye nedir?", en: "What is the current level?" }
        options:
          - { id: complete_beginner, tr: Sıfırdan başlangıç, en: Complete beginner }
          - { id: knows_rules, tr: Kuralları biliyor, en: Knows the rules }
          - { id: plays_regularly, tr: Düzenli oynuyor, en: Plays regularly }
          - { id: tournament_player, tr: Turnuva oyuncusu, en: Tournament player }
      - *lesson_location
      - *weekly_frequency
