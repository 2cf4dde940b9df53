slug: furniture
number: 9
group: home
name: { tr: Mobilya ve montaj, en: Furniture }
artwork: furniture
synonyms:
  tr: [mobilyacı, montajcı, montaj ustası]
  en: [furniture fitter, assembler]
services:
  - slug: furniture-assembly
    number: 97
    name: { tr: Mobilya montajı, en: Furniture assembly }
    artwork: screwdriver
    synonyms:
      tr: [dolap kurulumu, gardırop montajı, ikea montajı, mobilya kurulumu, baza kurulumu, demonte mobilya]
      en: [flat pack assembly, ikea assembly, wardrobe assembly, bed assembly]
    questions:
      - &furniture_type
        id: furniture_type
        type: choice
        text: { tr: "Hangi mobilya?", en: "What furniture is it?" }
        options:
          - { id: wardrobe, tr: Gardırop veya dolap, en: Wardrobe or cabinet }
          - { id: bed, tr: Yatak veya baza, en: Bed }
          - { id: table, tr: Masa veya sandalye, en: Table or chairs }
          - { id: shelving, tr: Kitaplık veya TV ünitesi, en: Bookcase or TV unit }
          - { id: office, tr: Ofis mobilyası, en: Office furniture }
          - { id: mixed, tr: Birkaçı birden, en: Several of these }
      - &furniture_count
        id: furniture_count
        type: number
        text: { tr: "Kaç mobilya var?", en: "How many items are there?" }
      - id: assembly_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: assembly, tr: Kurulum, en: Assembly }
          - { id: disassembly, tr: Söküm, en: Disassembly }
          - { id: both, tr: Söküp yeniden kurma, en: Disassembly and reassembly }
      - id: needs_anchoring
        type: choice
        text: { tr: "Duvara sabitlensin mi?", en: "Should it be anchored to the wall?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: furniture-repair
    number: 98
    name: { tr: Mobilya tamiri, en: Furniture repair }
    artwork: hammer
    synonyms:
      tr: [dolap kapağı düştü, menteşe değişimi, çekmece rayı, baza amortisörü, sandalye tamiri, marangoz]
      en: [cabinet repair, broken hinge, drawer repair, chair repair, carpenter]
    questions:
      - *furniture_type
      - id: damage
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: hinge, tr: Kapak veya menteşe, en: Door or hinge }
          - { id: runner, tr: Çekmece veya ray, en: Drawer or runner }
          - { id: mechanism, tr: Mekanizma veya amortisör, en: Mechanism or gas strut }
          - { id: broken, tr: Kırık veya sallanıyor, en: Broken or wobbly }
          - { id: surface, tr: Çizik veya şişme, en: Scratched or swollen }
      - *furniture_count

  - slug: custom-furniture
    number: 99
    name: { tr: Ölçüye özel mobilya, en: Custom furniture }
    artwork: saw
    synonyms:
      tr: [marangoz, gömme dolap, ray dolap, vestiyer yapımı, portmanto, özel yapım dolap]
      en: [carpenter, joiner, fitted wardrobe, bespoke furniture]
    questions:
      - id: custom_item
        type: choice
        text: { tr: "Ne yaptıracaksın?", en: "What would you like made?" }
        options:
          - { id: wardrobe, tr: Gardırop veya gömme dolap, en: Wardrobe }
          - { id: hall_unit, tr: Vestiyer, en: Hall unit }
          - { id: shelving, tr: Kitaplık veya TV ünitesi, en: Bookcase or TV unit }
          - { id: table, tr: Masa veya banko, en: Table or counter }
          - { id: other, tr: Başka bir şey, en: Something else }
      - id: wood_type
        type: choice
        text: { tr: "Hangi malzemeden?", en: "In which material?" }
        options:
          - { id: chipboard, tr: Suntalam, en: Laminated chipboard }
          - { id: mdf, tr: MDF, en: MDF }
          - { id: lacquered, tr: Lake, en: Lacquered MDF }
          - { id: solid, tr: Masif ahşap, en: Solid wood }
      - id: has_design
        type: choice
        text: { tr: "Çizimin veya örnek görselin var mı?", en: "Do you have a drawing or a sample picture?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - id: dimensions
        type: text
        text: { tr: "Yaklaşık ölçüleri ne?", en: "What are the rough dimensions?" }

  - slug: upholstery
    number: 100
    name: { tr: Koltuk döşeme, en: Reupholstery }
    artwork: furniture
    synonyms:
      tr: [döşemeci, koltuk kaplama, koltuk yüzü değişimi, sünger değişimi, koltuk çöktü, sandalye kaplama]
      en: [upholsterer, sofa recovering, foam replacement, sagging sofa]
    questions:
      - id: seat_type
        type: choice
        text: { tr: "Ne kaplanacak?", en: "What needs reupholstering?" }
        options:
          - { id: sofa_set, tr: Koltuk takımı, en: Sofa set }
          - { id: corner_sofa, tr: Köşe koltuk, en: Corner sofa }
          - { id: single, tr: Kanepe veya berjer, en: Sofa or armchair }
          - { id: chairs, tr: Sandalye, en: Chairs }
          - { id: headboard, tr: Yatak başlığı, en: Headboard }
      - &item_count
        id: item_count
        type: number
        text: { tr: "Toplam kaç parça?", en: "How many pieces in all?" }
      - id: new_fabric
        type: choice
        text: { tr: "Hangi kumaşı istiyorsun?", en: "What material would you like?" }
        options:
          - { id: woven, tr: Keten veya dokuma, en: Linen or woven }
          - { id: velvet, tr: Kadife veya nubuk, en: Velvet or nubuck }
          - { id: faux_leather, tr: Suni deri, en: Faux leather }
          - { id: leather, tr: Gerçek deri, en: Real leather }
          - { id: customer, tr: Kumaşım hazır, en: I have the fabric }
      - id: needs_foam
        type: choice
        text: { tr: "Süngerler de değişecek mi?", en: "Does the foam need replacing too?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: wall-mounting
    number: 101
    name: { tr: "TV, raf ve korniş montajı", en: "TV, shelf and rail mounting" }
    artwork: toolbox
    synonyms:
      tr: [tv montajı, televizyon asma, korniş takma, stor perde montajı, ayna asma, tablo asma, matkap işi]
      en: [tv mounting, curtain rail, picture hanging, shelf fitting, handyman]
    questions:
      - id: mounted_item
        type: choice
        text: { tr: "Ne takılacak?", en: "What needs mounting?" }
        options:
          - { id: tv, tr: Televizyon, en: TV }
          - { id: curtain_rail, tr: Korniş veya stor perde, en: Curtain rail or blind }
          - { id: shelf, tr: Raf veya asma dolap, en: Shelf or wall cabinet }
          - { id: mirror, tr: Ayna veya tablo, en: Mirror or picture }
          - { id: mixed, tr: Birkaçı birden, en: Several of these }
      - *item_count
      - id: wall_type
        type: choice
        text: { tr: "Duvar veya tavan ne tür?", en: "What is the wall or ceiling made of?" }
        options:
          - { id: masonry, tr: Beton veya tuğla, en: Concrete or brick }
          - { id: drywall, tr: Alçıpan, en: Drywall }
          - { id: tile, tr: Fayans, en: Tile }
          - { id: wood, tr: Ahşap, en: Wood }
      - id: has_brackets
        type: choice
        text: { tr: "Askı aparatları sende var mı?", en: "Do you have the brackets?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
