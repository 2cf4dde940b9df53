slug: catering
number: 23
group: events-design-it
name: { tr: Yemek ve ikram, en: Catering }
artwork: pan
synonyms:
  tr: [catering, yemek şirketi, toplu yemek, ikram]
  en: [caterer, food service]
services:
  - slug: event-catering
    number: 182
    name: { tr: Davet yemeği ve ikram, en: Event catering }
    artwork: pan
    synonyms:
      tr: [düğün yemeği, mevlit yemeği, kokteyl ikramı, iftar yemeği, lokma döktürme, pilav dağıtımı]
      en: [wedding catering, party food, buffet]
    questions:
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
      - id: guest_count
        type: number
        text: { tr: "Yaklaşık kaç kişi katılacak?", en: "About how many guests?" }
      - id: menu
        type: choice
        text: { tr: "Nasıl bir ikram düşünüyorsun?", en: "What kind of menu do you want?" }
        options:
          - { id: canapes_and_snacks, tr: Kokteyl ve atıştırmalık, en: Canapes and snacks }
          - { id: buffet, tr: Açık büfe, en: Buffet }
          - { id: seated_meal, tr: Masaya servis, en: Seated meal }
          - { id: rice_and_meat_plates, tr: Pilav üstü menü, en: Rice and meat plates }
          - { id: lokma_or_halva, tr: Lokma veya helva, en: Lokma or halva }
      - id: needs_staff
        type: choice
        text: { tr: "Servis personeli gerekiyor mu?", en: "Do you need serving staff?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: "Hayır, yalnızca teslimat", en: "No, delivery only" }

  - slug: workplace-meals
    number: 183
    name: { tr: İş yeri yemeği, en: Workplace meals }
    artwork: office
    synonyms:
      tr: [tabldot, taşıma yemek, personel yemeği, ofise yemek, şantiye yemeği]
      en: [office lunch, staff meals, canteen]
    questions:
      - id: person_count
        type: number
        text: { tr: "Günde kaç kişi yemek yiyecek?", en: "How many people eat each day?" }
      - id: service_days
        type: choice
        text: { tr: "Hangi günler yemek gerekiyor?", en: "On which days do you need meals?" }
        options:
          - { id: weekdays, tr: Hafta içi, en: Weekdays }
          - { id: monday_to_saturday, tr: Pazar hariç her gün, en: Monday to Saturday }
          - { id: every_day, tr: Her gün, en: Every day }
      - id: meals
        type: choice
        text: { tr: "Hangi öğünler?", en: "Which meals?" }
        options:
          - { id: lunch, tr: Öğle, en: Lunch }
          - { id: breakfast_and_lunch, tr: Kahvaltı ve öğle, en: Breakfast and lunch }
          - { id: lunch_and_dinner, tr: Öğle ve akşam, en: Lunch and dinner }
          - { id: three_meals, tr: Üç öğün, en: Three meals }
      - id: service_style
        type: choice
        text: { tr: "Yemek nasıl gelsin?", en: "How should the meals be provided?" }
        options:
          - { id: bulk_delivery, tr: Toplu teslimat, en: Bulk delivery }
          - { id: individual_boxes, tr: Tek kişilik paket, en: Individual boxes }
          - { id: cooked_on_site, tr: Yerinde pişirilsin, en: Cooked on site }

  - slug: custom-cake
    number: 184
    name: { tr: Butik pasta, en: Custom cakes }
    artwork: cake
    synonyms:
      tr: [doğum günü pastası, nişan pastası, düğün pastası, pastacı, yaş pasta siparişi]
      en: [birthday cake, wedding cake, baker]
    questions:
      - id: serving_count
        type: number
        text: { tr: "Kaç kişilik olsun?", en: "How many servings?" }
      - id: decoration
        type: choice
        text: { tr: "Süslemesi nasıl olsun?", en: "How should it be decorated?" }
        options:
          - { id: simple_frosting, tr: Sade kremalı, en: Simple frosting }
          - { id: printed_picture, tr: Resimli, en: Printed picture }
          - { id: fondant_with_figures, tr: Şeker hamurlu ve figürlü, en: Fondant with figures }
          - { id: tiered, tr: Katlı, en: Tiered }
      - id: delivery
        type: choice
        text: { tr: "Nasıl teslim almak istersin?", en: "How do you want to receive it?" }
        options:
          - { id: delivery, tr: Adresime gelsin, en: Delivered to me }
          - { id: pickup, tr: Kendim alırım, en: I will pick it up }
      - id: flavor
        type: text
        text: { tr: "Neli olsun, aklında bir tema var mı?", en: "Which flavor and theme would you like?" }

  - slug: private-chef
    number: 185
    name: { tr: Eve aşçı, en: Private chef }
    artwork: cook
    synonyms:
      tr: [özel şef, aşçı, evde yemek yapacak biri, ev yemeği, mangal ustası]
      en: [personal chef, home cook, barbecue chef]
    questions:
      - id: frequency
        type: choice
        text: { tr: "Ne sıklıkla gelsin?", en: "How often should the chef come?" }
        options:
          - { id: once, tr: Tek bir davet için, en: For one occasion }
          - { id: once_week, tr: Haftada bir, en: Once a week }
          - { id: few_days_week, tr: Haftada birkaç gün, en: A few days a week }
          - { id: every_day, tr: Her gün, en: Every day }
      - id: person_count
        type: number
        text: { tr: "Kaç kişilik yemek yapılacak?", en: "How many people will eat?" }
      - id: cuisine
        type: choice
        text: { tr: "Nasıl yemekler istersin?", en: "What kind of food do you want?" }
        options:
          - { id: home_cooking, tr: Ev yemekleri, en: Home cooking }
          - { id: barbecue_and_kebab, tr: Mangal ve kebap, en: Barbecue and kebab }
          - { id: fish_and_meze, tr: Balık ve meze, en: Fish and meze }
          - { id: international, tr: Dünya mutfağı, en: International }
          - { id: pastries, tr: Hamur işleri, en: Pastries }
      - id: ingredients
        type: choice
        text: { tr: "Malzemeleri kim alsın?", en: "Who buys the ingredients?" }
        options:
          - { id: customer, tr: Ben alırım, en: I will }
          - { id: provider, tr: Aşçı alsın, en: The chef }
