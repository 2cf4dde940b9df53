slug: garden
number: 11
group: home
name: { tr: Bahçe ve ilaçlama, en: Garden and pests }
artwork: garden
synonyms:
  tr: [bahçe işleri, dış mekan bakımı]
  en: [gardening, yard work, outdoor maintenance]
services:
  - slug: garden-maintenance
    number: 108
    name: { tr: Bahçe bakımı, en: Garden maintenance }
    artwork: garden
    synonyms:
      tr: [bahçıvan, çim biçme, ot temizliği, bahçe temizliği, gübreleme]
      en: [gardener, lawn mowing, weeding, yard cleanup]
    questions:
      - id: garden_job
        type: choice
        text: { tr: "En çok neye ihtiyaç var?", en: "What is the main job?" }
        options:
          - { id: mowing, tr: Çim biçme, en: Mowing }
          - { id: weeding, tr: Ot temizliği, en: Weeding }
          - { id: feeding, tr: Gübreleme ve bitki bakımı, en: Feeding and plant care }
          - { id: general, tr: Genel bakım, en: General upkeep }
      - &area
        id: area
        type: number
        text: { tr: "Alan yaklaşık kaç metrekare?", en: "Roughly how large is the area?" }
        unit: { tr: m², en: m² }
      - id: frequency
        type: choice
        text: { tr: "Ne sıklıkla olsun?", en: "How often?" }
        options:
          - { id: once, tr: Tek seferlik, en: Just once }
          - { id: weekly, tr: Haftada bir, en: Every week }
          - { id: fortnightly, tr: İki haftada bir, en: Every two weeks }
          - { id: monthly, tr: Ayda bir, en: Every month }
      - &needs_waste_removal
        id: needs_waste_removal
        type: choice
        text: { tr: "Bahçe atıkları götürülsün mü?", en: "Should the garden waste be taken away?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: landscaping
    number: 109
    name: { tr: Peyzaj ve bahçe düzenleme, en: Landscaping }
    artwork: seedling
    synonyms:
      tr: [peyzajcı, rulo çim, çim ekimi, otomatik sulama, bahçe tasarımı, bahçe çiti]
      en: [landscaper, garden design, turf laying, irrigation, fencing]
    questions:
      - id: landscaping_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: complete, tr: Baştan tasarım ve uygulama, en: Full design and build }
          - { id: lawn, tr: Çim serme veya ekme, en: Laying or seeding a lawn }
          - { id: planting, tr: Bitki dikimi, en: Planting }
          - { id: irrigation, tr: Otomatik sulama, en: Irrigation }
          - { id: hardscape, tr: Yürüyüş yolu veya çit, en: Paths or fencing }
      - *area
      - id: ground_condition
        type: choice
        text: { tr: "Zemin şu an nasıl?", en: "What is the ground like now?" }
        options:
          - { id: soil, tr: Boş toprak, en: Bare soil }
          - { id: overgrown, tr: Otlu veya bakımsız, en: Overgrown }
          - { id: established, tr: Düzenli bahçe, en: An established garden }
          - { id: paved, tr: Beton veya teras, en: Paved or a terrace }
      - id: materials
        type: choice
        text: { tr: "Malzeme kimden?", en: "Who provides the materials?" }
        options:
          - { id: customer, tr: Ben alırım, en: I do }
          - { id: provider, tr: Uzman getirsin, en: The pro does }

  - slug: tree-pruning
    number: 110
    name: { tr: Ağaç budama, en: Tree pruning }
    artwork: tree
    synonyms:
      tr: [budamacı, ağaç kesimi, dal kesme, çit budama, meyve ağacı budama]
      en: [tree surgeon, tree removal, hedge trimming, arborist]
    questions:
      - id: tree_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: pruning, tr: Budama, en: Pruning }
          - { id: hedge, tr: Çit bitkisi budama, en: Hedge trimming }
          - { id: felling, tr: Kesim, en: Felling }
          - { id: stump, tr: Kök sökme, en: Stump removal }
      - id: tree_count
        type: number
        text: { tr: "Kaç ağaç var?", en: "How many trees are there?" }
      - id: tree_height
        type: choice
        text: { tr: "En uzunu ne kadar?", en: "How tall is the tallest?" }
        options:
          - { id: low, tr: 3 metreden kısa, en: Under 3 meters }
          - { id: medium, tr: 3–8 metre, en: 3–8 meters }
          - { id: high, tr: 8 metreden uzun, en: Over 8 meters }
      - id: is_near_structures
        type: choice
        text: { tr: "Yakınında bina veya elektrik teli var mı?", en: "Are buildings or power lines close by?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - *needs_waste_removal

  - slug: pest-control
    number: 111
    name: { tr: Böcek ilaçlama, en: Pest control }
    artwork: cockroach
    synonyms:
      tr: [haşere ilaçlama, ev ilaçlama, ilaçlamacı, hamam böceği, tahtakurusu, fare var, pire, karınca]
      en: [exterminator, cockroaches, bed bugs, mice, rats, fleas, fumigation]
    questions:
      - id: pest_type
        type: choice
        text: { tr: "Hangi haşere?", en: "Which pest is it?" }
        options:
          - { id: cockroach, tr: Hamam böceği, en: Cockroaches }
          - { id: bed_bug, tr: Tahtakurusu, en: Bed bugs }
          - { id: flea, tr: Pire veya kene, en: Fleas or ticks }
          - { id: rodent, tr: Fare, en: Mice or rats }
          - { id: ant, tr: Karınca, en: Ants }
          - { id: other, tr: Başka bir haşere, en: Something else }
      - id: property_type
        type: choice
        text: { tr: "Nasıl bir yer?", en: "What kind of property is it?" }
        options:
          - { id: apartment, tr: Daire, en: Apartment }
          - { id: house, tr: Müstakil ev veya villa, en: House or villa }
          - { id: workplace, tr: İş yeri, en: Workplace }
          - { id: building, tr: Binanın tamamı, en: Whole building }
      - *area
      - id: has_children_or_pets
        type: choice
        text: { tr: "Küçük çocuk veya evcil hayvan var mı?", en: "Are there young children or pets?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: pool-maintenance
    number: 112
    name: { tr: Havuz bakımı, en: Pool maintenance }
    artwork: swimming
    synonyms:
      tr: [havuzcu, havuz temizliği, havuz suyu yeşerdi, havuz pompası, havuz kimyasalı]
      en: [pool cleaning, green pool, pool pump repair]
    questions:
      - id: pool_job
        type: choice
        text: { tr: "Neye ihtiyacın var?", en: "What do you need?" }
        options:
          - { id: regular, tr: Düzenli bakım, en: Regular upkeep }
          - { id: one_off, tr: Tek seferlik temizlik, en: A one-off clean }
          - { id: seasonal, tr: Sezon açılışı veya kapanışı, en: Opening or closing for the season }
          - { id: repair, tr: Pompa veya filtre tamiri, en: Pump or filter repair }
      - id: pool_area
        type: number
        text: { tr: "Havuz yaklaşık kaç metrekare?", en: "Roughly how large is the pool?" }
        unit: { tr: m², en: m² }
      - id: water_condition
        type: choice
        text: { tr: "Su ne durumda?", en: "What is the water like?" }
        options:
          - { id: clear, tr: Berrak, en: Clear }
          - { id: cloudy, tr: Bulanık, en: Cloudy }
          - { id: green, tr: Yosunlu, en: Green }
          - { id: empty, tr: Havuz boş, en: The pool is empty }
      - id: includes_chemicals
        type: choice
        text: { tr: "Kimyasallar fiyata dahil olsun mu?", en: "Should the price include chemicals?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
