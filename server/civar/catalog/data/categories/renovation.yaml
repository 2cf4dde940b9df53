slug: renovation
number: 6
group: home
name: { tr: Tadilat, en: Renovation }
artwork: renovation
synonyms:
  tr: [tadilatçı, inşaat ustası, dekorasyon, yenileme]
  en: [remodeling, builder, contractor]
services:
  - slug: full-renovation
    number: 75
    name: { tr: Anahtar teslim tadilat, en: Full renovation }
    artwork: builder
    synonyms:
      tr: [ev tadilatı, komple tadilat, daire tadilatı, ofis tadilatı, dükkan tadilatı]
      en: [home renovation, turnkey renovation, refurbishment, office fit-out]
    questions:
      - id: property_type
        type: choice
        text: { tr: "Nasıl bir yer?", en: "What kind of property is it?" }
        options:
          - { id: apartment, tr: Daire, en: Apartment }
          - { id: house, tr: Müstakil ev veya villa, en: House or villa }
          - { id: workplace, tr: İş yeri, en: Workplace }
          - { id: building, tr: Binanın tamamı, en: Whole building }
      - &area
        id: area
        type: number
        text: { tr: "Alan yaklaşık kaç metrekare?", en: "Roughly how large is the area?" }
        unit: { tr: m², en: m² }
      - id: renovation_scope
        type: choice
        text: { tr: "Tadilat ne kadar kapsamlı?", en: "How extensive is the work?" }
        options:
          - { id: cosmetic, tr: Boya ve zemin, en: Paint and floors }
          - { id: wet_rooms, tr: Mutfak ve banyo dahil, en: Including kitchen and bathroom }
          - { id: complete, tr: Tesisat dahil her şey, en: "Everything, including pipes and wiring" }
      - &material_grade
        id: material_grade
        type: choice
        text: { tr: "Nasıl malzeme düşünüyorsun?", en: "What grade of materials do you have in mind?" }
        options:
          - { id: budget, tr: Ekonomik, en: Budget }
          - { id: standard, tr: Orta sınıf, en: Mid-range }
          - { id: premium, tr: Üst sınıf, en: Premium }
      - &is_furnished
        id: is_furnished
        type: choice
        text: { tr: "İçeride eşya var mı?", en: "Is it furnished?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: bathroom-renovation
    number: 76
    name: { tr: Banyo tadilatı, en: Bathroom renovation }
    artwork: bathtub
    synonyms:
      tr: [banyo yenileme, duşakabin montajı, küvet sökümü, tuvalet tadilatı, banyo dolabı]
      en: [bathroom remodel, shower enclosure, bathtub removal, bathroom fitter]
    questions:
      - id: bathroom_scope
        type: choice
        text: { tr: "Neler değişecek?", en: "What is being replaced?" }
        options:
          - { id: complete, tr: Her şey, en: Everything }
          - { id: shower, tr: Duşakabin veya küvet, en: Shower or bathtub }
          - { id: fixtures, tr: "Dolap, lavabo ve klozet", en: "Vanity, sink and toilet" }
          - { id: tiles, tr: Yalnızca fayanslar, en: Tiles only }
      - *area
      - &needs_repiping
        id: needs_repiping
        type: choice
        text: { tr: "Su tesisatı da yenilenecek mi?", en: "Do the pipes need replacing too?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - &materials
        id: materials
        type: choice
        text: { tr: "Malzeme kimden?", en: "Who provides the materials?" }
        options:
          - { id: customer, tr: Ben alırım, en: I do }
          - { id: provider, tr: Uzman getirsin, en: The pro does }

  - slug: kitchen-renovation
    number: 77
    name: { tr: Mutfak tadilatı, en: Kitchen renovation }
    artwork: pan
    synonyms:
      tr: [mutfak yenileme, mutfak dolabı yapımı, mutfak tezgahı, tezgah değişimi, mermerci]
      en: [kitchen remodel, kitchen cabinets, countertop, worktop]
    questions:
      - id: kitchen_scope
        type: choice
        text: { tr: "Neler değişecek?", en: "What is being replaced?" }
        options:
          - { id: complete, tr: Her şey, en: Everything }
          - { id: cabinets_and_counter, tr: Dolaplar ve tezgâh, en: Cabinets and countertop }
          - { id: cabinet_doors, tr: Yalnızca dolap kapakları, en: Cabinet doors only }
          - { id: counter, tr: Yalnızca tezgâh, en: Countertop only }
      - id: counter_length
        type: number
        text: { tr: "Tezgâh yaklaşık kaç metre?", en: "Roughly how long is the countertop?" }
        unit: { tr: m, en: m }
      - *material_grade
      - *needs_repiping

  - slug: tiling
    number: 78
    name: { tr: Fayans ve seramik döşeme, en: Tiling }
    artwork: renovation
    synonyms:
      tr: [fayansçı, seramik ustası, kalebodur, derz yenileme, fayans kırıldı]
      en: [tiler, tile laying, regrouting, broken tile]
    questions:
      - id: tile_surface
        type: choice
        text: { tr: "Nereye döşenecek?", en: "Where do the tiles go?" }
        options:
          - { id: floor, tr: Zemin, en: Floor }
          - { id: wall, tr: Duvar, en: Wall }
          - { id: both, tr: Zemin ve duvar, en: Floor and wall }
          - { id: outside, tr: Balkon veya teras, en: Balcony or terrace }
      - *area
      - &needs_removal
        id: needs_removal
        type: choice
        text: { tr: "Eski kaplama sökülecek mi?", en: "Does the old covering need removing?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - *materials

  - slug: flooring
    number: 79
    name: { tr: Parke döşeme ve cila, en: Wood and laminate flooring }
    artwork: wood
    synonyms:
      tr: [parkeci, laminat parke, sistre cila, parke kabardı, süpürgelik]
      en: [floor fitter, parquet, floor sanding, skirting board]
    questions:
      - id: flooring_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: laminate, tr: Laminat döşeme, en: Lay laminate }
          - { id: wood, tr: Lamine veya masif döşeme, en: Lay engineered or solid wood }
          - { id: sanding, tr: Sistre ve cila, en: Sand and varnish }
          - { id: repair, tr: Tamir, en: Repair }
      - *area
      - *needs_removal
      - *is_furnished
      - *materials

  - slug: drywall
    number: 80
    name: { tr: Alçıpan ve sıva, en: Drywall and plastering }
    artwork: ruler
    synonyms:
      tr: [alçıcı, sıvacı, asma tavan, kartonpiyer, bölme duvar, saten alçı]
      en: [plasterer, plasterboard, suspended ceiling, partition wall, cornice]
    questions:
      - id: drywall_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: ceiling, tr: Asma tavan, en: Suspended ceiling }
          - { id: partition, tr: Bölme duvar, en: Partition wall }
          - { id: plaster, tr: Sıva veya saten alçı, en: Plaster or skim coat }
          - { id: cornice, tr: Kartonpiyer, en: Cornice }
          - { id: repair, tr: Delik veya çatlak tamiri, en: Hole or crack repair }
      - *area
      - id: needs_painting
        type: choice
        text: { tr: "Sonrasında boya da yapılsın mı?", en: "Should it be painted afterwards?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - *materials

  - slug: roof-repair
    number: 81
    name: { tr: Çatı tamiri, en: Roof repair }
    artwork: house
    synonyms:
      tr: [çatı akıyor, çatıcı, çatı ustası, çatı aktarma, kiremit değişimi, oluk tamiri]
      en: [roofer, leaking roof, roof tiles, gutter repair]
    questions:
      - id: roof_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: leak, tr: Akan yerin tamiri, en: Fix a leak }
          - { id: relaying, tr: Çatı aktarma, en: Re-lay the tiles }
          - { id: replacement, tr: Yeni çatı, en: A new roof }
          - { id: gutter, tr: Oluk işi, en: Gutter work }
      - id: roof_type
        type: choice
        text: { tr: "Çatının kaplaması ne?", en: "What is the roof covered with?" }
        options:
          - { id: tile, tr: Kiremit, en: Tiles }
          - { id: metal, tr: Sac veya panel, en: Metal sheets or panels }
          - { id: shingle, tr: Şıngıl, en: Shingles }
          - { id: flat, tr: Düz teras, en: Flat terrace }
      - *area
      - &floor_count
        id: floor_count
        type: number
        text: { tr: "Bina kaç katlı?", en: "How many floors does the building have?" }

  - slug: insulation
    number: 82
    name: { tr: Isı ve su yalıtımı, en: Insulation and waterproofing }
    artwork: construction
    synonyms:
      tr: [mantolama, izolasyon, teras izolasyonu, rutubet, duvarda küf, ses yalıtımı, membran]
      en: [thermal insulation, damp proofing, mold, soundproofing]
    questions:
      - id: insulation_type
        type: choice
        text: { tr: "Hangi yalıtım gerekiyor?", en: "What kind of insulation do you need?" }
        options:
          - { id: thermal, tr: Isı yalıtımı, en: Thermal insulation }
          - { id: water, tr: Su yalıtımı, en: Waterproofing }
          - { id: sound, tr: Ses yalıtımı, en: Soundproofing }
      - id: insulation_location
        type: choice
        text: { tr: "Nereye uygulanacak?", en: "Where does it go?" }
        options:
          - { id: facade, tr: Dış cephe, en: Outside walls }
          - { id: roof, tr: Çatı veya teras, en: Roof or terrace }
          - { id: interior, tr: İç duvar veya tavan, en: Inside walls or ceiling }
          - { id: wet_room, tr: Banyo veya balkon, en: Bathroom or balcony }
          - { id: basement, tr: Bodrum veya temel, en: Basement or foundation }
      - *area
      - *floor_count

  - slug: metalwork
    number: 83
    name: { tr: Demir doğrama ve kaynak, en: Metalwork and welding }
    artwork: bolt
    synonyms:
      tr: [demirci, kaynakçı, ferforje, korkuluk, pencere demiri, bahçe kapısı]
      en: [welder, wrought iron, railing, window bars, metal gate]
    questions:
      - id: metal_item
        type: choice
        text: { tr: "Ne yaptıracaksın?", en: "What is the work for?" }
        options:
          - { id: railing, tr: Korkuluk, en: Railing }
          - { id: window_bars, tr: Pencere demiri, en: Window bars }
          - { id: gate, tr: Kapı, en: Gate or door }
          - { id: stairs, tr: Merdiven, en: Stairs }
          - { id: canopy, tr: Sundurma, en: Canopy }
      - id: job_type
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: repair, tr: Tamir, en: Repair }
          - { id: replacement, tr: Değişim, en: Replacement }
          - { id: installation, tr: Yeni montaj, en: New installation }
      - id: metal_type
        type: choice
        text: { tr: "Hangi malzemeden?", en: "In which metal?" }
        options:
          - { id: iron, tr: Demir veya ferforje, en: Steel or wrought iron }
          - { id: stainless, tr: Paslanmaz çelik, en: Stainless steel }
          - { id: aluminum, tr: Alüminyum, en: Aluminum }
      - id: dimensions
        type: text
        text: { tr: "Yaklaşık ölçüleri ne?", en: "What are the rough dimensions?" }
