slug: electrical
number: 3
group: home
name: { tr: Elektrik, en: Electrical }
artwork: voltage
synonyms:
  tr: [elektrikçi, elektrik ustası, elektrik teknisyeni]
  en: [electrician, electrics]
services:
  - slug: electrical-repair
    number: 58
    name: { tr: Elektrik arızası, en: Electrical repair }
    artwork: voltage
    emergency: electrical
    synonyms:
      tr: [sigorta atıyor, elektrik yok, elektrik kaçağı, kısa devre, yanık kokusu, elektrik gitti, elektrikçi]
      en: [breaker tripping, no power, short circuit, burning smell, blown fuse, electrician]
    questions:
      - id: fault
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: outage, tr: Elektrik yok, en: No power }
          - { id: tripping, tr: Sigorta atıyor, en: A breaker keeps tripping }
          - { id: flickering, tr: Işıklar gidip geliyor, en: Lights flicker }
          - { id: burning, tr: Kıvılcım veya yanık kokusu, en: Sparks or a burning smell }
          - { id: shock, tr: Elektrik çarpıyor, en: Something gives a shock }
      - id: affected_area
        type: choice
        text: { tr: "Nereyi etkiliyor?", en: "How much is affected?" }
        options:
          - { id: one_point, tr: Tek priz veya lamba, en: One socket or light }
          - { id: some_rooms, tr: Bir veya birkaç oda, en: One or more rooms }
          - { id: whole_property, tr: Tüm ev veya iş yeri, en: The whole property }
          - { id: common_area, tr: Bina ortak alanı, en: A shared area of the building }
      - id: is_power_shut_off
        type: choice
        text: { tr: "Ana şalter kapalı mı?", en: "Is the main switch off?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: light-installation
    number: 59
    name: { tr: Avize ve aydınlatma montajı, en: Light installation }
    artwork: bulb
    synonyms:
      tr: [avize takma, avize montajı, lamba takma, spot montajı, şerit led, aplik montajı]
      en: [chandelier fitting, ceiling light, spotlights, led strip]
    questions:
      - id: light_type
        type: choice
        text: { tr: "Ne takılacak?", en: "What needs fitting?" }
        options:
          - { id: chandelier, tr: Avize veya sarkıt, en: Chandelier or pendant }
          - { id: spotlight, tr: Spot, en: Spotlights }
          - { id: led_strip, tr: Şerit LED, en: LED strip }
          - { id: wall_light, tr: Aplik, en: Wall light }
          - { id: ceiling_fan, tr: Tavan vantilatörü, en: Ceiling fan }
      - id: light_count
        type: number
        text: { tr: "Kaç tane takılacak?", en: "How many need fitting?" }
      - id: has_high_ceiling
        type: choice
        text: { tr: "Tavan 3 metreden yüksek mi?", en: "Is the ceiling higher than 3 meters?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - &has_wiring
        id: has_wiring
        type: choice
        text: { tr: "Takılacak yerde kablo hazır mı?", en: "Is the wiring already in place?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: socket-installation
    number: 60
    name: { tr: Priz ve anahtar montajı, en: Socket and switch fitting }
    artwork: electrical
    emergency: electrical
    synonyms:
      tr: [priz çalışmıyor, priz yandı, priz değişimi, priz çekme, lamba düğmesi]
      en: [outlet repair, new socket, light switch, burnt outlet]
    questions:
      - &job_type
        id: job_type
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: repair, tr: Tamir, en: Repair }
          - { id: replacement, tr: Değişim, en: Replacement }
          - { id: installation, tr: Yeni montaj, en: New installation }
      - id: point_count
        type: number
        text: { tr: "Kaç priz veya anahtar var?", en: "How many sockets or switches are there?" }
      - *has_wiring
      - &materials
        id: materials
        type: choice
        text: { tr: "Malzeme kimden?", en: "Who provides the materials?" }
        options:
          - { id: customer, tr: Ben alırım, en: I do }
          - { id: provider, tr: Uzman getirsin, en: The pro does }

  - slug: rewiring
    number: 61
    name: { tr: Elektrik tesisatı ve pano, en: Wiring and fuse boxes }
    artwork: toolbox
    synonyms:
      tr: [elektrik tesisatı yenileme, kablo çekme, sigorta kutusu değişimi, kaçak akım rölesi, topraklama, trifaze]
      en: [rewiring, consumer unit, breaker panel, grounding, three-phase]
    questions:
      - id: wiring_scope
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: full, tr: Tüm tesisat yenilenecek, en: A full rewire }
          - { id: circuit, tr: Yeni hat çekilecek, en: A new circuit }
          - { id: panel, tr: Pano veya kaçak akım rölesi, en: Fuse box or safety switch }
          - { id: grounding, tr: Topraklama, en: Grounding }
      - &property_type
        id: property_type
        type: choice
        text: { tr: "Nasıl bir yer?", en: "What kind of property is it?" }
        options:
          - { id: apartment, tr: Daire, en: Apartment }
          - { id: house, tr: Müstakil ev veya villa, en: House or villa }
          - { id: workplace, tr: İş yeri, en: Workplace }
          - { id: building, tr: Binanın tamamı, en: Whole building }
      - id: area
        type: number
        text: { tr: "Alan yaklaşık kaç metrekare?", en: "Roughly how large is the area?" }
        unit: { tr: m², en: m² }
      - id: cable_routing
        type: choice
        text: { tr: "Kablolar nasıl geçsin?", en: "How should the cables run?" }
        options:
          - { id: existing, tr: Mevcut borulardan, en: Through existing conduits }
          - { id: concealed, tr: Sıva altından, en: Inside the walls }
          - { id: surface, tr: Sıva üstü kanaldan, en: In surface trunking }
      - *materials

  - slug: satellite-installation
    number: 62
    name: { tr: Uydu ve çanak anten, en: Satellite dish service }
    artwork: antenna
    synonyms:
      tr: [uyducu, antenci, sinyal yok, çanak ayarı, merkezi uydu, lnb değişimi, kanallar gitti]
      en: [no signal, dish alignment, tv aerial, satellite installer]
    questions:
      - id: satellite_job
        type: choice
        text: { tr: "Neye ihtiyacın var?", en: "What do you need?" }
        options:
          - { id: installation, tr: Yeni kurulum, en: New installation }
          - { id: signal, tr: Sinyal arızası veya ayar, en: Signal repair or alignment }
          - { id: extra_line, tr: Başka odaya hat, en: A line to another room }
          - { id: communal, tr: Merkezi sistem, en: A communal system }
      - id: dish_location
        type: choice
        text: { tr: "Çanağın yeri neresi?", en: "Where does the dish go?" }
        options:
          - { id: roof, tr: Çatı, en: Roof }
          - { id: balcony, tr: Balkon, en: Balcony }
          - { id: wall, tr: Dış duvar, en: Outside wall }
      - id: tv_count
        type: number
        text: { tr: "Kaç televizyon bağlanacak?", en: "How many TVs will be connected?" }

  - slug: security-systems
    number: 63
    name: { tr: "Kamera, alarm ve diafon", en: "Cameras, alarms and intercoms" }
    artwork: video
    synonyms:
      tr: [güvenlik kamerası, kamera kurulumu, hırsız alarmı, görüntülü diafon, diyafon, zil çalmıyor, kapı otomatiği]
      en: [cctv, security camera, burglar alarm, video intercom, doorbell]
    questions:
      - id: system_type
        type: choice
        text: { tr: "Hangi sistem?", en: "Which system is it?" }
        options:
          - { id: camera, tr: Güvenlik kamerası, en: Security cameras }
          - { id: alarm, tr: Alarm, en: Alarm }
          - { id: intercom, tr: Diafon veya zil, en: Intercom or doorbell }
          - { id: access_control, tr: Kartlı veya şifreli giriş, en: Card or keypad entry }
      - *job_type
      - *property_type
      - id: device_count
        type: number
        text: { tr: "Kaç kamera, sensör veya ünite olacak?", en: "How many cameras, sensors or units?" }
      - *materials

  - slug: ev-charger-installation
    number: 64
    name: { tr: Araç şarj ünitesi kurulumu, en: EV charger installation }
    artwork: battery
    synonyms:
      tr: [elektrikli araç şarjı, şarj istasyonu, ev tipi şarj, wallbox montajı]
      en: [electric car charger, charging station, wallbox]
    questions:
      - id: parking_type
        type: choice
        text: { tr: "Nereye kurulacak?", en: "Where will it be installed?" }
        options:
          - { id: private, tr: Müstakil ev otoparkı, en: Private parking }
          - { id: shared, tr: Apartman veya site otoparkı, en: Shared residential parking }
          - { id: workplace, tr: İş yeri otoparkı, en: Workplace parking }
      - id: charger_power
        type: choice
        text: { tr: "Ünitenin gücü ne?", en: "What is the charger's power?" }
        options:
          - { id: kw_7, tr: "7,4 kW", en: 7.4 kW }
          - { id: kw_11, tr: 11 kW, en: 11 kW }
          - { id: kw_22, tr: 22 kW, en: 22 kW }
      - id: cable_length
        type: number
        text: { tr: "Panoya uzaklığı kaç metre?", en: "How far is it from the fuse box?" }
        unit: { tr: m, en: m }
      - id: has_charger
        type: choice
        text: { tr: "Şarj ünitesini aldın mı?", en: "Do you already have the charger?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
