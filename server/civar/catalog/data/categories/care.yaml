slug: care
number: 20
group: wellness
name: { tr: Bakıcı, en: Care }
artwork: baby
synonyms:
  tr: [bakıcı, evde bakım, yatılı bakıcı, gündüzlü bakıcı]
  en: [caregiver, carer, home care]
services:
  - slug: nanny
    number: 167
    name: { tr: Bebek ve çocuk bakıcısı, en: Nanny }
    artwork: baby
    synonyms:
      tr: [dadı, bebek bakıcısı, çocuk bakıcısı, yatılı dadı, çocuğa bakacak biri]
      en: [childcare, childminder, live-in nanny]
    questions:
      - &child_count
        id: child_count
        type: number
        text: { tr: "Kaç çocuğa bakılacak?", en: "How many children need care?" }
      - &child_age
        id: youngest_child_age
        type: choice
        text: { tr: "En küçük çocuk kaç yaşında?", en: "How old is the youngest child?" }
        options:
          - { id: under_1, tr: "1 yaşından küçük", en: Under 1 }
          - { id: one_to_three, tr: "1–3 yaş", en: "1–3 years" }
          - { id: four_to_six, tr: "4–6 yaş", en: "4–6 years" }
          - { id: seven_or_older, tr: "7 yaş ve üzeri", en: "7 or older" }
      - &care_schedule
        id: care_schedule
        type: choice
        text: { tr: "Çalışma düzeni nasıl olsun?", en: "What schedule do you need?" }
        options:
          - { id: full_days, tr: Tam gün, en: Full days }
          - { id: half_days, tr: Yarım gün, en: Half days }
          - { id: nights, tr: Gece, en: Nights }
          - { id: live_in, tr: Yatılı, en: Live-in }
      - &days_per_week
        id: days_per_week
        type: choice
        text: { tr: "Haftada kaç gün gelsin?", en: "How many days a week?" }
        options:
          - { id: one_to_two, tr: "1–2 gün", en: "1–2 days" }
          - { id: three_to_four, tr: "3–4 gün", en: "3–4 days" }
          - { id: five, tr: "5 gün", en: "5 days" }
          - { id: six_to_seven, tr: "6–7 gün", en: "6–7 days" }
      - &housework
        id: housework
        type: choice
        text: { tr: "Ev işlerine de yardım etsin mi?", en: "Should they help with housework too?" }
        options:
          - { id: care_only, tr: "Hayır, yalnızca bakım", en: "No, care only" }
          - { id: cooking, tr: Yemek, en: Cooking }
          - { id: light_cleaning, tr: Hafif temizlik, en: Light cleaning }
          - { id: cooking_and_cleaning, tr: Yemek ve temizlik, en: Cooking and cleaning }

  - slug: babysitting
    number: 168
    name: { tr: Oyun ablası ve saatlik bakıcı, en: Babysitting }
    artwork: balloon
    synonyms:
      tr: [oyun ablası, oyun abisi, saatlik çocuk bakıcısı, okuldan alma]
      en: [babysitter, after-school care, hourly childcare]
    questions:
      - *child_count
      - *child_age
      - id: visit_hours
        type: number
        text: { tr: "Her gelişinde kaç saat kalsın?", en: "How many hours per visit?" }
        unit: { tr: saat, en: hours }
      - id: weekly_frequency
        type: choice
        text: { tr: "Haftada kaç gün düşünüyorsun?", en: "How many days a week?" }
        options:
          - { id: one_day, tr: "1 gün", en: "1 day" }
          - { id: two_days, tr: "2 gün", en: "2 days" }
          - { id: three_days, tr: "3 gün", en: "3 days" }
          - { id: four_or_more_days, tr: "4 gün veya daha fazla", en: "4 days or more" }
          - { id: once, tr: Tek seferlik, en: Just once }
      - id: preferred_time
        type: choice
        text: { tr: "Hangi saatler sana uyar?", en: "Which times suit you?" }
        options:
          - { id: weekday_daytime, tr: Hafta içi gündüz, en: Weekday daytime }
          - { id: weekday_evenings, tr: Hafta içi akşam, en: Weekday evenings }
          - { id: weekends, tr: Hafta sonu, en: Weekends }
          - { id: no_preference, tr: Fark etmez, en: No preference }

  - slug: elderly-care
    number: 169
    name: { tr: Yaşlı bakımı, en: Elderly care }
    artwork: elder
    synonyms:
      tr: [yaşlı bakıcısı, hasta bakıcı, anneme bakıcı, babama bakıcı, yaşlı refakatçisi]
      en: [senior care, elderly companion, live-in caregiver]
    questions:
      - *care_schedule
      - *days_per_week
      - &care_duration
        id: care_duration
        type: choice
        text: { tr: "Ne kadar süre için gerekiyor?", en: "How long do you need it for?" }
        options:
          - { id: up_to_week, tr: "1 haftaya kadar", en: Up to a week }
          - { id: up_to_month, tr: "1 aya kadar", en: Up to a month }
          - { id: few_months, tr: Birkaç ay, en: A few months }
          - { id: ongoing, tr: Sürekli, en: Ongoing }
      - *housework
      - id: caregiver_preference
        type: choice
        text: { tr: "Bakıcı tercihin var mı?", en: "Do you have a caregiver preference?" }
        options:
          - { id: female, tr: Kadın, en: Female }
          - { id: male, tr: Erkek, en: Male }
          - { id: no_preference, tr: Fark etmez, en: No preference }

  - slug: care-companion
    number: 170
    name: { tr: Refakatçi, en: Care companion }
    artwork: wheelchair
    synonyms:
      tr: [hastane refakatçisi, gece refakatçisi, hasta refakatçisi, randevuya eşlik]
      en: [hospital companion, overnight sitter, appointment companion]
    questions:
      - id: care_location
        type: choice
        text: { tr: "Refakat nerede gerekiyor?", en: "Where is the companion needed?" }
        options:
          - { id: at_home, tr: Evde, en: At home }
          - { id: at_facility, tr: Bir kurumda, en: At a facility }
          - { id: on_outings_or_trips, tr: Dışarıda veya yolculukta, en: On outings or trips }
      - *care_schedule
      - *care_duration
      - id: companion_preference
        type: choice
        text: { tr: "Refakatçi tercihin var mı?", en: "Do you have a companion preference?" }
        options:
          - { id: female, tr: Kadın, en: Female }
          - { id: male, tr: Erkek, en: Male }
          - { id: no_preference, tr: Fark etmez, en: No preference }
