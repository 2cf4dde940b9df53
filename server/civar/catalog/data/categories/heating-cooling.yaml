slug: heating-cooling
number: 7
group: home
name: { tr: Kombi ve klima, en: "Heating & cooling" }
artwork: heating
synonyms:
  tr: [ısıtma, soğutma, iklimlendirme, ısınma]
  en: [hvac, heating engineer, climate control]
services:
  - slug: boiler-service
    number: 84
    name: { tr: Kombi bakımı, en: Boiler service }
    artwork: fire
    emergency: gas
    synonyms:
      tr: [kombici, kombi servisi, kombi temizliği, yıllık kombi bakımı, kış bakımı]
      en: [boiler maintenance, combi service, annual boiler check]
    questions:
      - id: boiler_type
        type: choice
        text: { tr: "Kombi ne tip?", en: "What kind of boiler is it?" }
        options:
          - { id: condensing, tr: Yoğuşmalı, en: Condensing }
          - { id: sealed, tr: Hermetik, en: Room-sealed }
          - { id: open_flue, tr: Bacalı, en: Open-flue }
          - { id: electric, tr: Elektrikli, en: Electric }
      - &last_service
        id: last_service
        type: choice
        text: { tr: "Son bakım ne zaman yapıldı?", en: "When was it last serviced?" }
        options:
          - { id: last_year, tr: Son bir yıl içinde, en: Within the last year }
          - { id: three_years, tr: 1–3 yıl önce, en: 1–3 years ago }
          - { id: longer, tr: Daha önce, en: Longer ago }
          - { id: never, tr: Hiç yapılmadı, en: Never }
      - id: needs_radiator_flush
        type: choice
        text: { tr: "Petekler de temizlensin mi?", en: "Should the radiators be flushed too?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - id: brand
        type: text
        text: { tr: "Markası ve modeli ne?", en: "What is the brand and model?" }

  - slug: boiler-repair
    number: 85
    name: { tr: Kombi ve şofben tamiri, en: Boiler and water heater repair }
    artwork: thermometer
    emergency: gas
    synonyms:
      tr: [kombi bozuldu, kombi çalışmıyor, sıcak su yok, kombi su akıtıyor, kombi arızası, termosifon tamiri, kombici]
      en: [broken boiler, no hot water, no heating, boiler error, water heater]
    questions:
      - id: heater_type
        type: choice
        text: { tr: "Hangi cihaz?", en: "Which appliance is it?" }
        options:
          - { id: boiler, tr: Kombi, en: Combi boiler }
          - { id: instant, tr: Şofben, en: Instant water heater }
          - { id: tank, tr: Termosifon, en: Storage water heater }
          - { id: central, tr: Merkezi kazan, en: Central boiler }
      - id: heater_fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: no_start, tr: Hiç çalışmıyor, en: It does not start }
          - { id: no_hot_water, tr: Sıcak su gelmiyor, en: No hot water }
          - { id: no_heat, tr: Petekler ısınmıyor, en: No heating }
          - { id: leaking, tr: Su akıtıyor veya basınç düşüyor, en: It leaks or loses pressure }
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

  - slug: radiator-service
    number: 86
    name: { tr: Petek temizliği ve montajı, en: Radiator flushing and fitting }
    artwork: thermometer
    emergency: water
    synonyms:
      tr: [petekler ısınmıyor, petek temizleme, kalorifer tesisatı, radyatör montajı, petek su akıtıyor, havlupan]
      en: [cold radiators, power flush, radiator installation, leaking radiator]
    questions:
      - id: radiator_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: flushing, tr: Temizlik, en: Flushing }
          - { id: installation, tr: Montaj veya yer değişimi, en: Fitting or moving }
          - { id: leak, tr: Sızıntı tamiri, en: Leak repair }
          - { id: valve, tr: Vana değişimi, en: Valve replacement }
      - id: radiator_count
        type: number
        text: { tr: "Kaç petek var?", en: "How many radiators are there?" }
      - id: heating_system
        type: choice
        text: { tr: "Isınma sistemi ne?", en: "What is the heating system?" }
        options:
          - { id: boiler, tr: Kombi, en: Combi boiler }
          - { id: central, tr: Merkezi sistem, en: Communal heating }
          - { id: heat_pump, tr: Isı pompası, en: Heat pump }

  - slug: gas-installation
    number: 87
    name: { tr: Doğalgaz tesisatı, en: Gas fitting }
    artwork: fire
    emergency: gas
    synonyms:
      tr: [doğal gaz, doğalgazcı, gaz kaçağı, gaz kokusu, doğalgaz projesi, kombi montajı, ocak bağlantısı]
      en: [gas engineer, gas leak, gas smell, gas pipe, boiler installation]
    questions:
      - id: gas_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: new_system, tr: Sıfırdan tesisat, en: A new gas system }
          - { id: boiler, tr: Kombi montajı, en: Boiler installation }
          - { id: cooker, tr: Ocak bağlantısı, en: Cooker connection }
          - { id: rerouting, tr: Boru yeri değişimi, en: Rerouting pipes }
          - { id: leak, tr: Kaçak onarımı, en: Leak repair }
      - id: property_type
        type: choice
        text: { tr: "Nasıl bir yer?", en: "What kind of property is it?" }
        options:
          - { id: apartment, tr: Daire, en: Apartment }
          - { id: house, tr: Müstakil ev veya villa, en: House or villa }
          - { id: workplace, tr: İş yeri, en: Workplace }
          - { id: building, tr: Binanın tamamı, en: Whole building }
      - id: gas_status
        type: choice
        text: { tr: "Gaz şu an açık mı?", en: "Is the gas on now?" }
        options:
          - { id: connected, tr: Açık, en: It is on }
          - { id: closed, tr: Vanayı kapattım, en: I closed the valve }
          - { id: disconnected, tr: Gaz şirketi kesti, en: The gas company cut it off }
          - { id: never_connected, tr: Henüz bağlanmadı, en: It is not connected yet }
      - id: needs_project
        type: choice
        text: { tr: "Proje çizimi ve onayı da gerekiyor mu?", en: "Do you need plans drawn and approved too?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: air-conditioner-installation
    number: 88
    name: { tr: Klima montajı, en: Air conditioner installation }
    artwork: heating
    synonyms:
      tr: [klima takma, klima sökme, klima taşıma, klima kurulumu, klimacı]
      en: [ac installation, aircon fitting, ac removal]
    questions:
      - id: installation_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: installation, tr: Montaj, en: Installation }
          - { id: removal, tr: Söküm, en: Removal }
          - { id: relocation, tr: Söküp başka yere takma, en: Removal and refitting }
      - &unit_count
        id: unit_count
        type: number
        text: { tr: "Kaç klima var?", en: "How many units are there?" }
      - id: capacity
        type: choice
        text: { tr: "Kapasitesi ne?", en: "What is the capacity?" }
        options:
          - { id: small, tr: 9.000–12.000 BTU, en: "9,000–12,000 BTU" }
          - { id: medium, tr: 18.000–24.000 BTU, en: "18,000–24,000 BTU" }
          - { id: large, tr: 24.000 BTU üzeri, en: "Over 24,000 BTU" }
      - id: outdoor_unit_location
        type: choice
        text: { tr: "Dış ünitenin yeri neresi?", en: "Where does the outdoor unit go?" }
        options:
          - { id: balcony, tr: Balkon veya zemin, en: Balcony or ground }
          - { id: under_window, tr: Pencere altı, en: Below a window }
          - { id: facade, tr: Ulaşması zor dış cephe, en: A hard-to-reach wall }
          - { id: roof, tr: Çatı, en: Roof }

  - slug: air-conditioner-service
    number: 89
    name: { tr: Klima bakımı, en: Air conditioner service }
    artwork: bubbles
    synonyms:
      tr: [klima temizliği, klima kokuyor, klima servisi, klima filtresi, klimacı]
      en: [ac maintenance, aircon cleaning, smelly air conditioner]
    questions:
      - &unit_type
        id: unit_type
        type: choice
        text: { tr: "Klima ne tip?", en: "What kind of unit is it?" }
        options:
          - { id: wall, tr: Duvar tipi, en: Wall-mounted }
          - { id: floor, tr: Salon tipi, en: Floor-standing }
          - { id: cassette, tr: Kaset tipi, en: Ceiling cassette }
          - { id: central, tr: Kanallı veya VRF, en: Ducted or VRF }
      - *unit_count
      - *last_service

  - slug: air-conditioner-repair
    number: 90
    name: { tr: Klima tamiri, en: Air conditioner repair }
    artwork: mechanic
    synonyms:
      tr: [klima soğutmuyor, klima bozuldu, klima su akıtıyor, klima gazı dolumu, klima ısıtmıyor, klimacı]
      en: [ac not cooling, ac repair, aircon regas, refrigerant refill]
    questions:
      - id: cooling_fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: no_cooling, tr: Soğutmuyor, en: It does not cool }
          - { id: no_heating, tr: Isıtmıyor, en: It does not heat }
          - { id: leaking, tr: Su akıtıyor, en: It leaks water }
          - { id: noise, tr: Ses yapıyor, en: It is noisy }
          - { id: no_start, tr: Hiç çalışmıyor, en: It does not start }
      - *unit_type
      - *appliance_age
      - *brand_and_error
