slug: plumbing
number: 2
group: home
name: { tr: Tesisat, en: Plumbing }
artwork: droplet
synonyms:
  tr: [tesisatçı, su tesisatı, su tesisatçısı, sucu, sıhhi tesisat]
  en: [plumber, pipes, water pipes]
services:
  - slug: leak-repair
    number: 51
    name: { tr: Su kaçağı tamiri, en: Leak repair }
    artwork: droplet
    emergency: water
    synonyms:
      tr: [boru patladı, su kaçağı, damlıyor, su sızıyor, patlak boru, su bastı, tesisatçı]
      en: [burst pipe, dripping, water leak, leaking pipe, flooding, plumber]
    questions:
      - id: leak_location
        type: choice
        text: { tr: "Kaçak nerede?", en: "Where is the leak?" }
        options:
          - { id: kitchen, tr: Mutfak, en: Kitchen }
          - { id: bathroom, tr: Banyo, en: Bathroom }
          - { id: toilet, tr: Tuvalet, en: Toilet }
          - { id: wall_or_ceiling, tr: Duvar veya tavan, en: Wall or ceiling }
          - { id: outside, tr: Bina dışı, en: Outside }
      - id: leak_count
        type: number
        text: { tr: "Kaç noktada kaçak var?", en: "How many leaks are there?" }
      - id: is_water_shut_off
        type: choice
        text: { tr: "Su vanası kapalı mı?", en: "Is the water shut off?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - id: fixture_brand
        type: text
        text: { tr: "Musluk veya cihazın markası ne?", en: "What brand is the fixture?" }

  - slug: blocked-drain
    number: 52
    name: { tr: Tıkanıklık açma, en: Blocked drain }
    artwork: plunger
    emergency: water
    synonyms:
      tr: [lavabo tıkandı, tuvalet tıkandı, gider açma, su gitmiyor, gider taştı, pimaş açma, kanal açma, logar tıkandı]
      en: [clogged drain, blocked toilet, clogged sink, drain unblocking, sewer backup]
    questions:
      - id: blockage_location
        type: choice
        text: { tr: "Neresi tıkalı?", en: "What is blocked?" }
        options:
          - { id: kitchen_sink, tr: Mutfak evyesi, en: Kitchen sink }
          - { id: basin, tr: Lavabo, en: Bathroom sink }
          - { id: toilet, tr: Tuvalet, en: Toilet }
          - { id: shower, tr: Duş veya yer gideri, en: Shower or floor drain }
          - { id: main_drain, tr: Ana gider veya rögar, en: Main drain or manhole }
      - id: severity
        type: choice
        text: { tr: "Su ne durumda?", en: "How is the water draining?" }
        options:
          - { id: slow, tr: Yavaş gidiyor, en: Slowly }
          - { id: stopped, tr: Hiç gitmiyor, en: Not at all }
          - { id: overflowing, tr: Geri taşıyor, en: It is backing up }
      - id: drain_count
        type: number
        text: { tr: "Kaç gider tıkalı?", en: "How many drains are blocked?" }
      - id: has_used_chemicals
        type: choice
        text: { tr: "Kimyasal açıcı döktün mü?", en: "Have you used a chemical drain cleaner?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: leak-detection
    number: 53
    name: { tr: Su kaçağı tespiti, en: Leak detection }
    artwork: search
    emergency: water
    synonyms:
      tr: [kırmadan kaçak tespiti, alt kata su akıyor, termal kamera, duvarda nem, su faturası yüksek]
      en: [hidden leak, thermal camera, damp wall, high water bill]
    questions:
      - id: symptom
        type: choice
        text: { tr: "Ne fark ettin?", en: "What have you noticed?" }
        options:
          - { id: damp, tr: Duvarda veya tavanda nem, en: A damp wall or ceiling }
          - { id: downstairs, tr: Alt kata su iniyor, en: Water reaches the floor below }
          - { id: meter, tr: Sayaç boşa dönüyor, en: The meter keeps running }
          - { id: pressure, tr: Kombi basıncı düşüyor, en: Boiler pressure drops }
      - id: property_type
        type: choice
        text: { tr: "Nasıl bir yer?", en: "What kind of property is it?" }
        options:
          - { id: apartment, tr: Daire, en: Apartment }
          - { id: house, tr: Müstakil ev veya villa, en: House or villa }
          - { id: workplace, tr: İş yeri, en: Workplace }
          - { id: building, tr: Binanın tamamı, en: Whole building }
      - id: scope
        type: choice
        text: { tr: "Ne yapılsın?", en: "What should be done?" }
        options:
          - { id: detection, tr: Sadece tespit, en: Detection only }
          - { id: report, tr: Tespit ve rapor, en: Detection and a report }
          - { id: repair, tr: Tespit ve tamir, en: Detection and repair }

  - slug: faucet-repair
    number: 54
    name: { tr: Musluk tamiri ve montajı, en: Faucet repair and fitting }
    artwork: plumbing
    emergency: water
    synonyms:
      tr: [musluk damlatıyor, musluk akıyor, musluğu değiştirmek, batarya değişimi, musluk değişimi, çeşme tamiri, duş başlığı, vana değişimi]
      en: [dripping tap, tap replacement, mixer tap, shower head, valve replacement]
    questions:
      - id: job_type
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: repair, tr: Tamir, en: Repair }
          - { id: replacement, tr: Değişim, en: Replacement }
          - { id: installation, tr: Yeni montaj, en: New installation }
      - id: faucet_type
        type: choice
        text: { tr: "Hangi musluk?", en: "Which faucet is it?" }
        options:
          - { id: kitchen, tr: Mutfak bataryası, en: Kitchen faucet }
          - { id: basin, tr: Lavabo bataryası, en: Bathroom faucet }
          - { id: shower, tr: Duş bataryası, en: Shower mixer }
          - { id: concealed, tr: Ankastre batarya, en: Concealed mixer }
          - { id: valve, tr: Ara musluk veya vana, en: Stop valve }
      - id: faucet_count
        type: number
        text: { tr: "Kaç musluk var?", en: "How many faucets are there?" }
      - &materials
        id: materials
        type: choice
        text: { tr: "Malzeme kimden?", en: "Who provides the materials?" }
        options:
          - { id: customer, tr: Ben alırım, en: I do }
          - { id: provider, tr: Uzman getirsin, en: The pro does }

  - slug: toilet-repair
    number: 55
    name: { tr: Klozet ve rezervuar tamiri, en: Toilet repair }
    artwork: toilet
    emergency: water
    synonyms:
      tr: [sifon bozuldu, sifon su kaçırıyor, gömme rezervuar, klozet montajı, şamandıra, taharet musluğu]
      en: [running toilet, flush repair, cistern repair, toilet installation]
    questions:
      - id: problem
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: running, tr: Sürekli su akıyor, en: It keeps running }
          - { id: no_flush, tr: Sifon çalışmıyor, en: It does not flush }
          - { id: leaking, tr: Alttan sızdırıyor, en: It leaks at the base }
          - { id: replacement, tr: Yeni klozet takılacak, en: A new toilet needs fitting }
      - id: cistern_type
        type: choice
        text: { tr: "Rezervuar ne tip?", en: "What kind of cistern is it?" }
        options:
          - { id: exposed, tr: Klozetin üstünde, en: On the toilet }
          - { id: concealed, tr: Gömme, en: Concealed in the wall }
          - { id: squat, tr: Alaturka sifonu, en: For a squat toilet }
      - id: toilet_count
        type: number
        text: { tr: "Kaç tuvalet var?", en: "How many toilets are there?" }
      - *materials

  - slug: pipe-replacement
    number: 56
    name: { tr: Su tesisatı yenileme, en: Pipe replacement }
    artwork: bolt
    synonyms:
      tr: [boru değişimi, tesisat döşeme, sıfırdan tesisat, paslı su, pimaş değişimi]
      en: [repiping, new plumbing, pipe installation, rusty water]
    questions:
      - id: rooms
        type: choice
        text: { tr: "Nerenin tesisatı yenilenecek?", en: "Where do the pipes need replacing?" }
        options:
          - { id: bathroom, tr: Banyo, en: Bathroom }
          - { id: kitchen, tr: Mutfak, en: Kitchen }
          - { id: whole_property, tr: Tüm ev veya iş yeri, en: The whole property }
          - { id: riser, tr: Bina kolonu, en: The building riser }
      - id: pipe_type
        type: choice
        text: { tr: "Hangi borular?", en: "Which pipes?" }
        options:
          - { id: supply, tr: Temiz su, en: Water supply }
          - { id: waste, tr: Atık su, en: Waste water }
          - { id: both, tr: İkisi de, en: Both }
      - id: needs_finishing
        type: choice
        text: { tr: "Kırılan yerlerin sıva ve fayansı da yapılsın mı?", en: "Should the plaster and tiles be restored too?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - *materials

  - slug: water-filter
    number: 57
    name: { tr: Su arıtma montajı ve bakımı, en: Water filter service }
    artwork: test_tube
    synonyms:
      tr: [su arıtma cihazı, arıtma filtresi değişimi, arıtmacı, su yumuşatma]
      en: [water purifier, filter replacement, reverse osmosis, water softener]
    questions:
      - id: filter_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: filter_change, tr: Filtre değişimi, en: Filter change }
          - { id: installation, tr: Sadece montaj, en: Installation only }
          - { id: supply_and_install, tr: Cihaz ve montaj, en: Supply and installation }
          - { id: repair, tr: Tamir, en: Repair }
      - id: filter_type
        type: choice
        text: { tr: "Ne tür bir cihaz?", en: "What kind of system is it?" }
        options:
          - { id: under_sink, tr: Tezgâh altı, en: Under-sink }
          - { id: dispenser, tr: Arıtmalı sebil, en: Filtered dispenser }
          - { id: whole_property, tr: Daire veya bina girişi, en: Whole-property }
      - id: brand
        type: text
        text: { tr: "Markası ve modeli ne?", en: "What is the brand and model?" }
