slug: locksmith
number: 10
group: home
name: { tr: "Kapı, cam, kilit", en: Doors and locks }
artwork: key
synonyms:
  tr: [kapı pencere, doğrama, doğramacı]
  en: [doors and windows, door and window fitter]
services:
  - slug: door-unlocking
    number: 102
    name: { tr: Çilingir, en: Locksmith call-out }
    artwork: key
    synonyms:
      tr: [kapıda kaldım, anahtar içeride kaldı, anahtarımı kaybettim, anahtar kırıldı, kapı açma, anahtarcı, oto çilingir]
      en: [locked out, lost keys, broken key, door opening, car lockout]
    questions:
      - id: lock_location
        type: choice
        text: { tr: "Ne açılacak?", en: "What needs opening?" }
        options:
          - { id: entrance, tr: Ev veya iş yeri kapısı, en: Home or workplace door }
          - { id: interior, tr: Oda kapısı, en: Interior door }
          - { id: car, tr: Araç, en: Vehicle }
          - { id: safe, tr: Kasa, en: Safe }
      - id: lockout_cause
        type: choice
        text: { tr: "Ne oldu?", en: "What happened?" }
        options:
          - { id: latched, tr: Kapandı ama kilitli değil, en: It is shut but not locked }
          - { id: locked, tr: "Kilitli, anahtar yok", en: It is locked and I have no key }
          - { id: broken_key, tr: Anahtar kilitte kırıldı, en: The key broke in the lock }
          - { id: jammed, tr: Kilit dönmüyor, en: The lock is jammed }
      - id: needs_new_lock
        type: choice
        text: { tr: "Kilit de değişsin mi?", en: "Should the lock be replaced too?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: lock-replacement
    number: 103
    name: { tr: Kilit değişimi, en: Lock replacement }
    artwork: lock
    synonyms:
      tr: [kilit göbeği değişimi, barel değişimi, akıllı kilit, emniyet kilidi, kilit bozuldu, çilingir, anahtarcı]
      en: [change locks, lock cylinder, smart lock, deadbolt, locksmith]
    questions:
      - id: lock_type
        type: choice
        text: { tr: "Ne takılacak?", en: "What needs fitting?" }
        options:
          - { id: cylinder, tr: Yalnızca göbek, en: Cylinder only }
          - { id: complete, tr: Komple kilit, en: A complete lock }
          - { id: extra, tr: Ek emniyet kilidi, en: An extra security lock }
          - { id: smart, tr: Akıllı kilit, en: A smart lock }
      - &door_type
        id: door_type
        type: choice
        text: { tr: "Ne tür bir kapı?", en: "What kind of door is it?" }
        options:
          - { id: steel, tr: Çelik kapı, en: Steel door }
          - { id: wood, tr: Ahşap veya panel kapı, en: Wood or panel door }
          - { id: pvc, tr: PVC veya alüminyum, en: PVC or aluminum }
          - { id: glass, tr: Cam kapı, en: Glass door }
      - id: lock_count
        type: number
        text: { tr: "Kaç kilit var?", en: "How many locks are there?" }
      - &materials
        id: materials
        type: choice
        text: { tr: "Malzeme kimden?", en: "Who provides the materials?" }
        options:
          - { id: customer, tr: Ben alırım, en: I do }
          - { id: provider, tr: Uzman getirsin, en: The pro does }

  - slug: door-installation
    number: 104
    name: { tr: Kapı montajı ve tamiri, en: Door fitting and repair }
    artwork: door
    synonyms:
      tr: [çelik kapı, oda kapısı, amerikan kapı, kapı kapanmıyor, kapı sürtüyor, kapı kolu değişimi]
      en: [door installation, steel door, sticking door, door handle]
    questions:
      - &job_type
        id: job_type
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: repair, tr: Tamir, en: Repair }
          - { id: replacement, tr: Değişim, en: Replacement }
          - { id: installation, tr: Yeni montaj, en: New installation }
      - *door_type
      - id: door_count
        type: number
        text: { tr: "Kaç kapı var?", en: "How many doors are there?" }
      - *materials

  - slug: window-repair
    number: 105
    name: { tr: Pencere ve cam işleri, en: Windows and glazing }
    artwork: window
    synonyms:
      tr: [camcı, cam kırıldı, pimapen tamiri, pvc pencere, ısıcam, pencere kapanmıyor, fitil değişimi]
      en: [glazier, broken window, double glazing, drafty window, window replacement]
    questions:
      - id: window_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: glass, tr: Cam değişimi, en: Replace the glass }
          - { id: hardware, tr: "Ayar, kol veya menteşe", en: Adjust or fix the handle or hinge }
          - { id: seal, tr: Fitil değişimi, en: Replace the seals }
          - { id: new_window, tr: Yeni pencere, en: Fit new windows }
      - id: frame_type
        type: choice
        text: { tr: "Doğrama ne tür?", en: "What is the frame made of?" }
        options:
          - { id: pvc, tr: PVC, en: PVC }
          - { id: aluminum, tr: Alüminyum, en: Aluminum }
          - { id: wood, tr: Ahşap, en: Wood }
      - id: window_count
        type: number
        text: { tr: "Kaç pencere var?", en: "How many windows are there?" }
      - &dimensions
        id: dimensions
        type: text
        text: { tr: "Yaklaşık ölçüleri ne?", en: "What are the rough dimensions?" }

  - slug: balcony-glazing
    number: 106
    name: { tr: Cam balkon, en: Balcony glazing }
    artwork: window
    synonyms:
      tr: [balkon kapatma, katlanır cam, sürme cam balkon, giyotin cam, kış bahçesi]
      en: [glass balcony, balcony enclosure, folding glass, conservatory]
    questions:
      - *job_type
      - id: glazing_system
        type: choice
        text: { tr: "Hangi sistem?", en: "Which system is it?" }
        options:
          - { id: folding, tr: Katlanır, en: Folding }
          - { id: sliding, tr: Sürme, en: Sliding }
          - { id: vertical, tr: Giyotin, en: Vertical sliding }
      - id: glazing_length
        type: number
        text: { tr: "Camlı cephe toplam kaç metre?", en: "How long is the glazed front in all?" }
        unit: { tr: m, en: m }
      - id: needs_double_glazing
        type: choice
        text: { tr: "Çift cam olsun mu?", en: "Do you want double glazing?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: shutters-and-screens
    number: 107
    name: { tr: "Panjur, kepenk ve sineklik", en: Shutters and insect screens }
    artwork: ladder
    synonyms:
      tr: [sineklikçi, pileli sineklik, panjur tamiri, panjur ipi koptu, kepenk açılmıyor, tente, kedi tülü]
      en: [fly screen, mosquito net, roller shutter repair, awning]
    questions:
      - id: shutter_type
        type: choice
        text: { tr: "Hangisi için?", en: "What is the work for?" }
        options:
          - { id: screen, tr: Sineklik, en: Insect screen }
          - { id: manual_shutter, tr: İpli panjur, en: Manual shutter }
          - { id: motorized_shutter, tr: Motorlu panjur, en: Motorized shutter }
          - { id: shop_shutter, tr: Kepenk, en: Shop or garage shutter }
          - { id: awning, tr: Tente, en: Awning }
      - *job_type
      - id: opening_count
        type: number
        text: { tr: "Kaç pencere veya kapı için?", en: "For how many windows or doors?" }
      - *dimensions
