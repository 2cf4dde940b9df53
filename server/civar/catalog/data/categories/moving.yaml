slug: moving
number: 4
group: home
name: { tr: Nakliyat, en: Moving }
artwork: moving
synonyms:
  tr: [nakliye, nakliyeci, taşımacılık, taşınma]
  en: [movers, removals, transport]
services:
  - slug: home-moving
    number: 65
    name: { tr: Evden eve nakliyat, en: Home moving }
    artwork: moving
    synonyms:
      tr: [ev taşıma, ev nakliyesi, taşınıyorum, taşınacağım, şehir içi nakliyat, şehirler arası nakliyat, asansörlü nakliyat]
      en: [house move, house movers, moving company, relocation, long-distance move]
    questions:
      - id: home_size
        type: choice
        text: { tr: "Evin kaç odalı?", en: "How big is your home?" }
        options:
          - { id: studio, tr: Stüdyo, en: Studio }
          - { id: one_bedroom, tr: "1+1", en: 1 bedroom }
          - { id: two_bedrooms, tr: "2+1", en: 2 bedrooms }
          - { id: three_bedrooms, tr: "3+1", en: 3 bedrooms }
          - { id: four_or_more_bedrooms, tr: "4+1 ve üzeri", en: 4 or more bedrooms }
      - &distance
        id: distance
        type: choice
        text: { tr: "Ne kadar uzağa taşınacak?", en: "How far is the move?" }
        options:
          - { id: same_district, tr: Aynı ilçe içinde, en: Within the district }
          - { id: same_city, tr: Aynı ilde başka ilçeye, en: To another district in the province }
          - { id: other_city, tr: Başka bir ile, en: To another province }
      - &building_access
        id: building_access
        type: choice
        text: { tr: "Asansör durumu nasıl?", en: "Is there an elevator?" }
        options:
          - { id: both, tr: İki adreste de var, en: At both addresses }
          - { id: one, tr: Yalnızca birinde var, en: At one address }
          - { id: neither, tr: İkisinde de yok, en: At neither address }
          - { id: ground, tr: İkisi de giriş katı, en: Both are on the ground floor }
      - &packing
        id: packing
        type: choice
        text: { tr: "Eşyaları kim paketleyecek?", en: "Who does the packing?" }
        options:
          - { id: provider, tr: Hepsini nakliyeci, en: The movers pack everything }
          - { id: furniture_only, tr: Nakliyeci yalnızca büyükleri, en: The movers wrap large items }
          - { id: customer, tr: Ben paketlerim, en: I pack everything }
      - id: route
        type: text
        text: { tr: "Hangi ilçeye, kaçıncı kattan kaçıncı kata?", en: "To which district, and from which floor to which?" }

  - slug: office-moving
    number: 66
    name: { tr: Ofis taşıma, en: Office moving }
    artwork: office
    synonyms:
      tr: [iş yeri taşıma, işyeri nakliyatı, büro taşıma, dükkan taşıma, arşiv taşıma]
      en: [office relocation, business move, commercial movers]
    questions:
      - id: area
        type: number
        text: { tr: "Alan yaklaşık kaç metrekare?", en: "Roughly how large is the area?" }
        unit: { tr: m², en: m² }
      - *distance
      - *building_access
      - *packing
      - id: has_heavy_equipment
        type: choice
        text: { tr: "Kasa veya makine gibi ağır eşya var mı?", en: "Are there heavy items such as a safe or machinery?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: single-item-moving
    number: 67
    name: { tr: Parça eşya taşıma, en: Small moves }
    artwork: package
    synonyms:
      tr: [kamyonet, yük taksi, koltuk taşıma, buzdolabı taşıma, çeyiz taşıma, piyano taşıma, hamal]
      en: [man with a van, furniture delivery, single item move, piano moving]
    questions:
      - id: load_type
        type: choice
        text: { tr: "Ne taşınacak?", en: "What needs moving?" }
        options:
          - { id: furniture, tr: Mobilya, en: Furniture }
          - { id: appliances, tr: Beyaz eşya, en: Appliances }
          - { id: boxes, tr: Koli veya valiz, en: Boxes or suitcases }
          - { id: heavy, tr: Piyano veya kasa, en: A piano or safe }
          - { id: mixed, tr: Karışık eşya, en: A mix of items }
      - id: item_count
        type: number
        text: { tr: "Toplam kaç parça?", en: "How many pieces in all?" }
      - *distance
      - *building_access
      - id: needs_loading
        type: choice
        text: { tr: "Yüklemek için eleman gerekiyor mu?", en: "Do you need help with loading?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: furniture-lift
    number: 68
    name: { tr: Mobil asansör kiralama, en: Furniture lift rental }
    artwork: ladder
    synonyms:
      tr: [eşya asansörü, dış cephe asansörü, nakliye asansörü, yük asansörü kiralama]
      en: [moving lift, external lift, furniture hoist]
    questions:
      - id: floor_number
        type: number
        text: { tr: "Kaçıncı kata kurulacak?", en: "Which floor must it reach?" }
      - id: duration
        type: number
        text: { tr: "Kaç saat gerekecek?", en: "How long do you need it?" }
        unit: { tr: saat, en: hours }
      - id: has_vehicle_access
        type: choice
        text: { tr: "Araç binanın önüne yanaşabiliyor mu?", en: "Can a vehicle pull up to the building?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: storage
    number: 69
    name: { tr: Eşya depolama, en: Furniture storage }
    artwork: lock
    synonyms:
      tr: [eşya deposu, kiralık depo, eşya saklama, arşiv depolama]
      en: [self storage, storage unit, warehouse space]
    questions:
      - id: storage_volume
        type: choice
        text: { tr: "Ne kadar eşya var?", en: "How much is there to store?" }
        options:
          - { id: few_items, tr: Birkaç parça, en: A few items }
          - { id: one_room, tr: Bir oda dolusu, en: One room }
          - { id: small_home, tr: "1+1 veya 2+1 ev", en: A 1 or 2 bedroom home }
          - { id: large_home, tr: "3+1 veya daha büyük ev", en: A larger home }
          - { id: workplace, tr: İş yeri eşyası, en: Business contents }
      - id: storage_period
        type: choice
        text: { tr: "Ne kadar süre kalacak?", en: "For how long?" }
        options:
          - { id: one_month, tr: 1 aya kadar, en: Up to a month }
          - { id: six_months, tr: 1–6 ay, en: 1–6 months }
          - { id: one_year, tr: 6–12 ay, en: 6–12 months }
          - { id: longer, tr: Bir yıldan uzun, en: Over a year }
      - id: needs_pickup
        type: choice
        text: { tr: "Adresinden alınsın mı?", en: "Should they be collected from you?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - *packing

  - slug: junk-removal
    number: 70
    name: { tr: Moloz ve eski eşya atımı, en: Rubble and junk removal }
    artwork: truck
    synonyms:
      tr: [moloz atma, molozcu, eski eşya atma, çuval moloz, depo boşaltma, hurdacı]
      en: [waste removal, rubbish removal, house clearance, debris removal]
    questions:
      - id: waste_type
        type: choice
        text: { tr: "Ne atılacak?", en: "What needs removing?" }
        options:
          - { id: rubble, tr: Moloz, en: Rubble }
          - { id: furniture, tr: Eski mobilya, en: Old furniture }
          - { id: scrap, tr: Beyaz eşya veya hurda, en: Appliances or scrap }
          - { id: garden, tr: Bahçe atığı, en: Garden waste }
          - { id: mixed, tr: Karışık, en: A mix }
      - id: waste_volume
        type: choice
        text: { tr: "Yaklaşık ne kadar?", en: "Roughly how much is there?" }
        options:
          - { id: small, tr: Birkaç çuval veya parça, en: A few bags or items }
          - { id: van, tr: Bir kamyonet dolusu, en: A van load }
          - { id: truck, tr: Bir kamyon veya daha fazla, en: A truck load or more }
      - id: pickup_access
        type: choice
        text: { tr: "Nereden alınacak?", en: "Where is it now?" }
        options:
          - { id: ground, tr: Sokak veya giriş katı, en: Street or ground floor }
          - { id: elevator, tr: Asansörlü kat, en: A floor with an elevator }
          - { id: stairs, tr: Asansörsüz kat veya bodrum, en: A floor or basement with stairs only }
