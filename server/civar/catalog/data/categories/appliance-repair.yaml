slug: appliance-repair
number: 8
group: home
name: { tr: Beyaz eşya, en: Appliances }
artwork: repair
synonyms:
  tr: [beyaz eşya tamiri, beyaz eşya servisi, beyaz eşya tamircisi]
  en: [appliance repair, white goods, appliance technician]
services:
  - slug: washing-machine-repair
    number: 91
    name: { tr: Çamaşır makinesi tamiri, en: Washing machine repair }
    artwork: basket
    emergency: water
    synonyms:
      tr: [çamaşır makinesi bozuldu, makine sıkmıyor, çamaşır makinesi su akıtıyor, kurutma makinesi tamiri, kazan dönmüyor]
      en: [washer repair, not spinning, tumble dryer repair]
    questions:
      - id: machine_type
        type: choice
        text: { tr: "Hangi makine?", en: "Which machine is it?" }
        options:
          - { id: washer, tr: Çamaşır makinesi, en: Washing machine }
          - { id: dryer, tr: Kurutma makinesi, en: Dryer }
          - { id: washer_dryer, tr: Kurutmalı çamaşır makinesi, en: Washer-dryer }
      - id: washer_fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: no_start, tr: Hiç çalışmıyor, en: It does not start }
          - { id: no_drain, tr: Su almıyor veya boşaltmıyor, en: It does not fill or drain }
          - { id: no_spin, tr: Sıkmıyor, en: It does not spin }
          - { id: no_dry, tr: Kurutmuyor, en: It does not dry }
          - { id: leaking, tr: Su akıtıyor, en: It leaks }
          - { id: noise, tr: Ses yapıyor, en: It is noisy }
      - &appliance_age
        id: appliance_age
        type: choice
        text: { tr: "Cihaz kaç yaşında?", en: "How old is it?" }
        options:
          - { id: under_two, tr: 2 yıldan az, en: Under 2 years }
          - { id: two_to_five, tr: 2–5 yıl, en: 2–5 years }
          - { id: six_to_ten, tr: 6–10 yıl, en: 6–10 years }
          - { id: over_ten, tr: 10 yıldan fazla, en: Over 10 years }
      - &brand_and_error
        id: brand_and_error
        type: text
        text: { tr: "Markası ve varsa hata kodu ne?", en: "What is the brand, and the error code if there is one?" }

  - slug: dishwasher-repair
    number: 92
    name: { tr: Bulaşık makinesi tamiri, en: Dishwasher repair }
    artwork: bubbles
    emergency: water
    synonyms:
      tr: [bulaşık makinesi bozuldu, bulaşık makinesi yıkamıyor, bulaşık makinesi su boşaltmıyor]
      en: [dishwasher not draining, dishwasher leaking, dirty dishes]
    questions:
      - id: dishwasher_fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: no_start, tr: Hiç çalışmıyor, en: It does not start }
          - { id: dirty, tr: Temiz yıkamıyor, en: It does not clean well }
          - { id: no_drain, tr: Su almıyor veya boşaltmıyor, en: It does not fill or drain }
          - { id: no_heat, tr: Suyu ısıtmıyor, en: It does not heat }
          - { id: leaking, tr: Su akıtıyor, en: It leaks }
      - &fitting_type
        id: fitting_type
        type: choice
        text: { tr: "Cihaz ne tip?", en: "What kind of appliance is it?" }
        options:
          - { id: freestanding, tr: Solo, en: Freestanding }
          - { id: built_in, tr: Ankastre, en: Built-in }
          - { id: commercial, tr: Sanayi tipi, en: Commercial }
      - *appliance_age
      - *brand_and_error

  - slug: refrigerator-repair
    number: 93
    name: { tr: Buzdolabı tamiri, en: Refrigerator repair }
    artwork: heating
    synonyms:
      tr: [buzdolabı soğutmuyor, buzdolabı bozuldu, buzdolapçı, derin dondurucu tamiri, buzdolabı gazı]
      en: [fridge repair, fridge not cooling, freezer repair]
    questions:
      - id: refrigerator_type
        type: choice
        text: { tr: "Hangi cihaz?", en: "Which appliance is it?" }
        options:
          - { id: standard, tr: Buzdolabı, en: Refrigerator }
          - { id: side_by_side, tr: Gardırop tipi buzdolabı, en: Side-by-side refrigerator }
          - { id: freezer, tr: Derin dondurucu, en: Freezer }
          - { id: commercial, tr: Sanayi tipi dolap, en: Commercial refrigerator }
      - id: refrigerator_fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: no_cooling, tr: Soğutmuyor, en: It does not cool }
          - { id: icing, tr: Buzlanıyor, en: It ices up }
          - { id: leaking, tr: Su akıtıyor, en: It leaks }
          - { id: noise, tr: Ses yapıyor, en: It is noisy }
          - { id: no_start, tr: Hiç çalışmıyor, en: It does not start }
      - *appliance_age
      - *brand_and_error

  - slug: oven-repair
    number: 94
    name: { tr: Fırın ve ocak tamiri, en: Oven and cooktop repair }
    artwork: pan
    emergency: gas
    synonyms:
      tr: [fırın ısıtmıyor, ocak yanmıyor, ocak çakmağı, davlumbaz tamiri, aspiratör tamiri, ankastre servisi]
      en: [stove repair, hob repair, cooker repair, range hood repair]
    questions:
      - id: cooker_type
        type: choice
        text: { tr: "Hangi cihaz?", en: "Which appliance is it?" }
        options:
          - { id: oven, tr: Fırın, en: Oven }
          - { id: gas_cooktop, tr: Gazlı ocak, en: Gas cooktop }
          - { id: electric_cooktop, tr: Elektrikli veya indüksiyonlu ocak, en: Electric or induction cooktop }
          - { id: hood, tr: Davlumbaz veya aspiratör, en: Range hood }
      - id: cooker_fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: no_heat, tr: Isıtmıyor veya yanmıyor, en: It does not heat or light }
          - { id: tripping, tr: Sigorta attırıyor, en: It trips the breaker }
          - { id: broken_part, tr: Camı veya düğmesi kırık, en: Broken glass or knob }
          - { id: fan, tr: Fanı çalışmıyor, en: The fan does not work }
          - { id: gas_smell, tr: Gaz kokusu geliyor, en: It smells of gas }
      - *fitting_type
      - *brand_and_error

  - slug: tv-repair
    number: 95
    name: { tr: Televizyon tamiri, en: TV repair }
    artwork: tv
    synonyms:
      tr: [tv tamiri, televizyoncu, televizyon açılmıyor, ses var görüntü yok, panel değişimi]
      en: [television repair, no picture, broken tv screen, backlight repair]
    questions:
      - id: tv_fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: no_start, tr: Açılmıyor, en: It does not turn on }
          - { id: no_picture, tr: "Ses var, görüntü yok", en: Sound but no picture }
          - { id: lines, tr: Ekranda çizgi veya leke var, en: Lines or spots on the screen }
          - { id: cracked, tr: Ekran kırık, en: The screen is cracked }
          - { id: no_sound, tr: Ses yok, en: No sound }
      - id: screen_size
        type: choice
        text: { tr: "Ekran kaç inç?", en: "How big is the screen?" }
        options:
          - { id: small, tr: 43 inç ve altı, en: Up to 43 inches }
          - { id: medium, tr: 44–55 inç, en: 44–55 inches }
          - { id: large, tr: 56–65 inç, en: 56–65 inches }
          - { id: extra_large, tr: 65 inçten büyük, en: Over 65 inches }
      - *appliance_age
      - &brand
        id: brand
        type: text
        text: { tr: "Markası ve modeli ne?", en: "What is the brand and model?" }

  - slug: small-appliance-repair
    number: 96
    name: { tr: Küçük ev aleti tamiri, en: Small appliance repair }
    artwork: electrical
    synonyms:
      tr: [süpürge tamiri, robot süpürge tamiri, kahve makinesi tamiri, ütü tamiri, mikrodalga tamiri]
      en: [vacuum repair, robot vacuum repair, coffee machine repair, microwave repair]
    questions:
      - id: device_type
        type: choice
        text: { tr: "Hangi cihaz?", en: "Which appliance is it?" }
        options:
          - { id: vacuum, tr: Süpürge, en: Vacuum cleaner }
          - { id: robot_vacuum, tr: Robot süpürge, en: Robot vacuum }
          - { id: coffee_machine, tr: Kahve makinesi, en: Coffee machine }
          - { id: iron, tr: Ütü, en: Iron }
          - { id: microwave, tr: Mikrodalga veya fritöz, en: Microwave or fryer }
          - { id: other, tr: Başka bir cihaz, en: Something else }
      - id: device_fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: no_start, tr: Hiç çalışmıyor, en: It does not start }
          - { id: weak, tr: Eskisi gibi çalışmıyor, en: It works poorly }
          - { id: battery, tr: Şarj tutmuyor, en: It does not hold a charge }
          - { id: leaking, tr: Su akıtıyor, en: It leaks }
          - { id: broken_part, tr: Parçası kırık, en: A part is broken }
      - id: can_drop_off
        type: choice
        text: { tr: "Cihazı servise götürebilir misin?", en: "Can you take it to the workshop?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - *brand
