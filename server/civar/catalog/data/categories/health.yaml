slug: health
number: 19
group: wellness
name: { tr: Sağlık, en: Health }
artwork: health
synonyms:
  tr: [sağlık hizmeti, evde sağlık, sağlık uzmanı]
  en: [healthcare, home health, wellbeing]
services:
  - slug: dietitian
    number: 162
    name: { tr: Diyetisyen, en: Dietitian }
    artwork: salad
    synonyms:
      tr: [beslenme uzmanı, online diyet, diyet listesi, beslenme danışmanı]
      en: [nutritionist, diet plan, meal plan]
    questions:
      - id: session_location
        type: choice
        text: { tr: "Görüşmeler nerede olsun?", en: "Where should the sessions be?" }
        options:
          - { id: customer_address, tr: Benim adresimde, en: At my address }
          - { id: provider_address, tr: Uzmanın ofisinde, en: At the professional's office }
          - { id: online, tr: Online, en: Online }
          - { id: no_preference, tr: Fark etmez, en: No preference }
      - id: meeting_frequency
        type: choice
        text: { tr: "Ne sıklıkla görüşmek istersin?", en: "How often do you want to meet?" }
        options:
          - { id: weekly, tr: Haftada bir, en: Weekly }
          - { id: every_two_weeks, tr: İki haftada bir, en: Every two weeks }
          - { id: monthly, tr: Ayda bir, en: Monthly }
      - &session_count
        id: session_count
        type: choice
        text: { tr: "Kaç görüşme için fiyat istiyorsun?", en: "How many sessions should the quote cover?" }
        options:
          - { id: one_session, tr: Tek görüşme, en: One session }
          - { id: two_to_four, tr: "2–4 görüşme", en: "2–4 sessions" }
          - { id: five_to_eight, tr: "5–8 görüşme", en: "5–8 sessions" }
          - { id: nine_or_more, tr: "9 veya daha fazla", en: "9 or more" }
      - &preferred_time
        id: preferred_time
        type: choice
        text: { tr: "Hangi saatler sana uyar?", en: "Which times suit you?" }
        options:
          - { id: weekday_daytime, tr: Hafta içi gündüz, en: Weekday daytime }
          - { id: weekday_evenings, tr: Hafta içi akşam, en: Weekday evenings }
          - { id: weekends, tr: Hafta sonu, en: Weekends }
          - { id: no_preference, tr: Fark etmez, en: No preference }

  - slug: physiotherapy
    number: 163
    name: { tr: Fizyoterapist, en: Physiotherapy }
    artwork: health
    synonyms:
      tr: [fizik tedavi, fizyoterapi, evde fizik tedavi, manuel terapi]
      en: [physiotherapist, physical therapy, physio]
    questions:
      - id: visit_location
        type: choice
        text: { tr: "Seanslar nerede olsun?", en: "Where should the sessions be?" }
        options:
          - { id: customer_address, tr: Benim adresimde, en: At my address }
          - { id: provider_address, tr: Klinikte, en: At a clinic }
          - { id: no_preference, tr: Fark etmez, en: No preference }
      - id: session_count
        type: number
        text: { tr: "Kaç seans için fiyat istiyorsun?", en: "How many sessions should the quote cover?" }
      - id: weekly_frequency
        type: choice
        text: { tr: "Haftada kaç gün düşünüyorsun?", en: "How many days a week?" }
        options:
          - { id: one_day, tr: "1 gün", en: "1 day" }
          - { id: two_days, tr: "2 gün", en: "2 days" }
          - { id: three_days, tr: "3 gün", en: "3 days" }
          - { id: four_or_more_days, tr: "4 gün veya daha fazla", en: "4 days or more" }
          - { id: once, tr: Tek seferlik, en: Just once }
      - &professional_preference
        id: professional_preference
        type: choice
        text: { tr: "Uzman tercihin var mı?", en: "Do you have a preference for the professional?" }
        options:
          - { id: female, tr: Kadın, en: Female }
          - { id: male, tr: Erkek, en: Male }
          - { id: no_preference, tr: Fark etmez, en: No preference }

  - slug: psychologist
    number: 164
    name: { tr: Psikolog, en: Psychologist }
    artwork: brain
    synonyms:
      tr: [terapist, online terapi, psikolojik danışman, aile danışmanı, çift terapisi, pedagog]
      en: [therapist, counseling, online therapy]
    questions:
      - id: attendee_count
        type: number
        text: { tr: "Görüşmeye kaç kişi katılacak?", en: "How many people will attend?" }
      - id: meeting_format
        type: choice
        text: { tr: "Nasıl görüşmek istersin?", en: "How do you want to meet?" }
        options:
          - { id: in_person, tr: Yüz yüze, en: In person }
          - { id: online, tr: Online, en: Online }
          - { id: no_preference, tr: Fark etmez, en: No preference }
      - *session_count
      - *preferred_time
      - *professional_preference

  - slug: home-nursing
    number: 165
    name: { tr: Evde hemşire, en: Home nursing }
    artwork: syringe
    synonyms:
      tr: [eve hemşire, iğneci, evde serum, evde pansuman, özel hemşire]
      en: [nurse at home, visiting nurse, private nurse]
    questions:
      - id: visit_frequency
        type: choice
        text: { tr: "Ne sıklıkla gelsin?", en: "How often should the nurse come?" }
        options:
          - { id: once, tr: Tek seferlik, en: Just once }
          - { id: few_times_week, tr: Haftada birkaç kez, en: A few times a week }
          - { id: daily, tr: Her gün, en: Daily }
          - { id: more_than_once_day, tr: Günde birden fazla, en: More than once a day }
      - id: visit_duration
        type: choice
        text: { tr: "Bir ziyaret ne kadar sürsün?", en: "How long should a visit be?" }
        options:
          - { id: up_to_hour, tr: "1 saate kadar", en: Up to an hour }
          - { id: few_hours, tr: Birkaç saat, en: A few hours }
          - { id: full_day, tr: Tam gün, en: A full day }
          - { id: overnight, tr: Gece boyunca, en: Overnight }
      - *preferred_time
      - *professional_preference

  - slug: massage
    number: 166
    name: { tr: Masaj, en: Massage }
    artwork: massage
    synonyms:
      tr: [masör, masöz, masaj terapisti, spor masajı, refleksoloji]
      en: [massage therapist, sports massage, reflexology]
    questions:
      - id: massage_type
        type: choice
        text: { tr: "Hangi masajı istersin?", en: "Which massage do you want?" }
        options:
          - { id: classic, tr: Klasik, en: Classic }
          - { id: sports, tr: Spor masajı, en: Sports }
          - { id: aromatherapy, tr: Aromaterapi, en: Aromatherapy }
          - { id: foot_massage, tr: Ayak masajı, en: Foot massage }
          - { id: office_chair_massage, tr: Ofiste sandalye masajı, en: Office chair massage }
      - id: session_duration
        type: choice
        text: { tr: "Seans ne kadar sürsün?", en: "How long should the session be?" }
        options:
          - { id: minutes_30, tr: "30 dakika", en: "30 minutes" }
          - { id: minutes_60, tr: "60 dakika", en: "60 minutes" }
          - { id: minutes_90, tr: "90 dakika", en: "90 minutes" }
      - id: person_count
        type: number
        text: { tr: "Kaç kişi için?", en: "For how many people?" }
      - id: appointment_location
        type: choice
        text: { tr: "Hizmeti nerede almak istersin?", en: "Where should the appointment be?" }
        options:
          - { id: customer_address, tr: Benim adresimde, en: At my address }
          - { id: provider_address, tr: Salonda, en: At the salon }
          - { id: no_preference, tr: Fark etmez, en: No preference }
