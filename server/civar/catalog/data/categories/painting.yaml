slug: painting
number: 5
group: home
name: { tr: Boya badana, en: Painting }
artwork: painting
synonyms:
  tr: [boyacı, badanacı, boya ustası]
  en: [painter, decorator]
services:
  - slug: interior-painting
    number: 71
    name: { tr: İç cephe boyama, en: Interior painting }
    artwork: painting
    synonyms:
      tr: [ev boyama, evimi boyatmak, daire boyama, oda boyama, ofis boyama, duvar boyama, tavan boyama, boyacı]
      en: [house painting, room painting, wall painting, office painting, painter]
    questions:
      - id: room_count
        type: number
        text: { tr: "Salon dahil kaç oda boyanacak?", en: "How many rooms need painting, including any living room?" }
      - id: floor_area
        type: number
        text: { tr: "Taban alanı yaklaşık kaç metrekare?", en: "Roughly what is the floor area?" }
        unit: { tr: m², en: m² }
      - id: is_furnished
        type: choice
        text: { tr: "İçeride eşya var mı?", en: "Is it furnished?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - id: includes_ceilings
        type: choice
        text: { tr: "Tavanlar da boyanacak mı?", en: "Do the ceilings need painting too?" }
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

  - slug: exterior-painting
    number: 72
    name: { tr: Dış cephe boyama, en: Exterior painting }
    artwork: house
    synonyms:
      tr: [bina boyama, apartman boyama, villa boyama, dış boya, cephe boyası]
      en: [facade painting, building painting, outside painting]
    questions:
      - id: floor_count
        type: number
        text: { tr: "Bina kaç katlı?", en: "How many floors does the building have?" }
      - &wall_area
        id: wall_area
        type: number
        text: { tr: "Duvar alanı yaklaşık kaç metrekare?", en: "Roughly what is the wall area?" }
        unit: { tr: m², en: m² }
      - &wall_condition
        id: wall_condition
        type: choice
        text: { tr: "Duvarlar ne durumda?", en: "What condition are the walls in?" }
        options:
          - { id: sound, tr: Sağlam ve düzgün, en: Sound and smooth }
          - { id: cracked, tr: Küçük çatlaklar var, en: Small cracks }
          - { id: peeling, tr: Kabarma veya dökülme var, en: Blistering or peeling }
          - { id: damp, tr: Nem veya küf var, en: Damp or mold }
      - *materials

  - slug: wallpapering
    number: 73
    name: { tr: Duvar kağıdı döşeme, en: Wallpapering }
    artwork: frame
    synonyms:
      tr: [duvar kağıdı ustası, duvar kağıdı sökme, duvar kaplama, poster kağıt]
      en: [wallpaper hanging, wallpaper removal, wall mural]
    questions:
      - id: wallpaper_job
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: hanging, tr: Yeni kağıt döşenecek, en: Hang new paper }
          - { id: removal, tr: Eskisi sökülecek, en: Strip old paper }
          - { id: both, tr: İkisi de, en: Both }
      - *wall_area
      - *wall_condition
      - *materials

  - slug: wood-painting
    number: 74
    name: { tr: Kapı ve mobilya boyama, en: Door and furniture painting }
    artwork: artist
    synonyms:
      tr: [dolap boyama, mutfak dolabı boyama, lake boya, mobilya cilası, vernik, demir boyama]
      en: [cabinet painting, door painting, lacquering, varnishing, railing painting]
    questions:
      - id: surface
        type: choice
        text: { tr: "Ne boyanacak?", en: "What needs painting?" }
        options:
          - { id: doors, tr: Kapı, en: Doors }
          - { id: cabinets, tr: Mutfak dolabı, en: Kitchen cabinets }
          - { id: furniture, tr: Mobilya, en: Furniture }
          - { id: metalwork, tr: Korkuluk veya demir doğrama, en: Railings or metalwork }
      - id: item_count
        type: number
        text: { tr: "Toplam kaç parça?", en: "How many pieces in all?" }
      - id: finish
        type: choice
        text: { tr: "Nasıl bir uygulama istiyorsun?", en: "What finish do you want?" }
        options:
          - { id: paint, tr: Fırça veya rulo boya, en: Brush or roller paint }
          - { id: lacquer, tr: Püskürtme lake, en: Sprayed lacquer }
          - { id: varnish, tr: Vernik veya cila, en: Varnish or polish }
      - *materials
