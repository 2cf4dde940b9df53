slug: design
number: 25
group: events-design-it
name: { tr: Tasarım, en: Design }
artwork: design
synonyms:
  tr: [grafik tasarım, grafiker, tasarımcı]
  en: [graphic design, designer]
services:
  - slug: logo-design
    number: 191
    name: { tr: Logo tasarımı, en: Logo design }
    artwork: pen
    synonyms:
      tr: [logo yaptırmak, logo tasarımcısı, amblem, kurumsal kimlik, marka tasarımı]
      en: [logo designer, branding, brand identity]
    questions:
      - id: project_type
        type: choice
        text: { tr: "Yeni bir logo mu istiyorsun?", en: "Do you need a new logo?" }
        options:
          - { id: new, tr: "Evet, sıfırdan", en: "Yes, from scratch" }
          - { id: refresh, tr: Var olan yenilensin, en: Refresh my current one }
          - { id: vectorize, tr: Var olan vektöre çevrilsin, en: Vectorize my current one }
      - id: logo_style
        type: choice
        text: { tr: "Nasıl bir logo düşünüyorsun?", en: "What kind of logo do you have in mind?" }
        options:
          - { id: text_only, tr: Yalnızca yazı, en: Text only }
          - { id: symbol_only, tr: Yalnızca simge, en: Symbol only }
          - { id: text_and_symbol, tr: Yazı ve simge, en: Text and symbol }
          - { id: mascot_or_illustration, tr: Maskot veya çizim, en: Mascot or illustration }
      - id: scope
        type: choice
        text: { tr: "Neler dahil olsun?", en: "What should be included?" }
        options:
          - { id: logo_only, tr: Yalnızca logo, en: Logo only }
          - { id: logo_and_business_card, tr: Logo ve kartvizit, en: Logo and business card }
          - { id: full_brand_identity, tr: Tüm kurumsal kimlik, en: Full brand identity }
      - &delivery_time
        id: delivery_time
        type: choice
        text: { tr: "Ne kadar sürede teslim edilsin?", en: "How soon do you need it delivered?" }
        options:
          - { id: within_few_days, tr: Birkaç gün içinde, en: Within a few days }
          - { id: within_2_weeks, tr: "2 hafta içinde", en: Within 2 weeks }
          - { id: within_month, tr: "1 ay içinde", en: Within a month }
          - { id: no_rush, tr: Acelesi yok, en: No rush }
      - id: industry
        type: text
        text: { tr: "Hangi sektörde, ne iş yapıyorsun?", en: "What does your business do?" }

  - slug: print-design
    number: 192
    name: { tr: "Kartvizit, broşür ve davetiye", en: Print design }
    artwork: printer
    synonyms:
      tr: [kartvizit tasarımı, katalog tasarımı, menü tasarımı, afiş, el ilanı, davetiye tasarımı]
      en: [business card, brochure, flyer, poster, invitation]
    questions:
      - id: item_type
        type: choice
        text: { tr: "Ne tasarlanacak?", en: "What needs designing?" }
        options:
          - { id: business_card, tr: Kartvizit, en: Business card }
          - { id: brochure_or_flyer, tr: Broşür veya el ilanı, en: Brochure or flyer }
          - { id: catalog, tr: Katalog, en: Catalog }
          - { id: menu, tr: Menü, en: Menu }
          - { id: poster_or_sign, tr: Afiş veya tabela, en: Poster or sign }
          - { id: invitation, tr: Davetiye, en: Invitation }
      - id: page_count
        type: number
        text: { tr: "Kaç sayfa veya yüz olacak?", en: "How many pages or sides?" }
      - id: print_quantity
        type: choice
        text: { tr: "Baskı da gerekiyor mu?", en: "Do you need printing too?" }
        options:
          - { id: design_only, tr: "Hayır, yalnızca tasarım", en: "No, design only" }
          - { id: up_to_250_copies, tr: "250 adede kadar", en: Up to 250 copies }
          - { id: up_to_1000_copies, tr: "1.000 adede kadar", en: "Up to 1,000 copies" }
          - { id: over_1000_copies, tr: "1.000 adetten fazla", en: "Over 1,000 copies" }
      - *delivery_time

  - slug: packaging-design
    number: 193
    name: { tr: Ambalaj ve etiket tasarımı, en: Packaging and label design }
    artwork: package
    synonyms:
      tr: [kutu tasarımı, ürün etiketi, poşet tasarımı, paket tasarımı]
      en: [box design, product label, packaging designer]
    questions:
      - id: packaging_type
        type: choice
        text: { tr: "Ne tasarlanacak?", en: "What needs designing?" }
        options:
          - { id: label, tr: Etiket, en: Label }
          - { id: box, tr: Kutu, en: Box }
          - { id: bag_or_pouch, tr: Poşet veya paket, en: Bag or pouch }
          - { id: bottle_or_jar, tr: Şişe veya kavanoz, en: Bottle or jar }
      - id: product_count
        type: number
        text: { tr: "Kaç farklı ürün için?", en: "For how many different products?" }
      - id: has_dieline
        type: choice
        text: { tr: "Ölçüler veya bıçak izi hazır mı?", en: "Do you have the dimensions or dieline?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - id: has_logo
        type: choice
        text: { tr: "Logon hazır mı?", en: "Do you have a logo?" }
        options:
          - { id: ready, tr: "Evet, hazır", en: "Yes, it is ready" }
          - { id: needs_refresh, tr: Var ama yenilensin, en: "Yes, but it needs a refresh" }
          - { id: needed, tr: "Hayır, tasarlansın", en: "No, I need one" }
      - *delivery_time

  - slug: illustration
    number: 194
    name: { tr: İllüstrasyon ve çizim, en: Illustration }
    artwork: artist
    synonyms:
      tr: [çizer, illüstratör, karakalem portre, karikatür, çocuk kitabı çizimi, kitap kapağı]
      en: [illustrator, portrait drawing, caricature, book cover]
    questions:
      - id: illustration_type
        type: choice
        text: { tr: "Ne çizilecek?", en: "What should be drawn?" }
        options:
          - { id: portrait, tr: Portre, en: Portrait }
          - { id: caricature, tr: Karikatür, en: Caricature }
          - { id: book_illustration_or_cover, tr: Kitap resmi veya kapağı, en: Book illustration or cover }
          - { id: character_or_mascot, tr: Karakter veya maskot, en: Character or mascot }
          - { id: other, tr: Başka bir çizim, en: Something else }
      - id: illustration_count
        type: number
        text: { tr: "Kaç çizim gerekiyor?", en: "How many illustrations?" }
      - id: technique
        type: choice
        text: { tr: "Hangi teknikle olsun?", en: "Which technique do you want?" }
        options:
          - { id: digital, tr: Dijital, en: Digital }
          - { id: pencil_or_charcoal, tr: Karakalem, en: Pencil or charcoal }
          - { id: watercolor, tr: Sulu boya, en: Watercolor }
          - { id: oil_or_acrylic, tr: Yağlı boya veya akrilik, en: Oil or acrylic }
      - id: usage
        type: choice
        text: { tr: "Nerede kullanacaksın?", en: "How will you use it?" }
        options:
          - { id: personal_or_gift, tr: Kişisel veya hediye, en: Personal or gift }
          - { id: commercial, tr: Ticari, en: Commercial }
      - *delivery_time

  - slug: 3d-modeling
    number: 195
    name: { tr: "3D modelleme ve render", en: "3D modeling and rendering" }
    artwork: ruler
    synonyms:
      tr: ["3 boyutlu çizim", mimari görselleştirme, render, teknik çizim, autocad çizim]
      en: ["3d artist", architectural visualization, cad drawing]
    questions:
      - id: subject
        type: choice
        text: { tr: "Ne modellenecek?", en: "What should be modeled?" }
        options:
          - { id: interior, tr: İç mekân, en: Interior }
          - { id: building_exterior, tr: Bina ve dış cephe, en: Building exterior }
          - { id: product, tr: Ürün, en: Product }
          - { id: technical_part, tr: Teknik parça, en: Technical part }
          - { id: character, tr: Karakter, en: Character }
      - id: source_material
        type: choice
        text: { tr: "Elinde ne var?", en: "What do you have to work from?" }
        options:
          - { id: measured_drawings, tr: Ölçülü çizim, en: Measured drawings }
          - { id: photos_or_sketches, tr: Fotoğraf veya eskiz, en: Photos or sketches }
          - { id: idea, tr: Yalnızca fikir, en: Just an idea }
      - id: deliverable
        type: choice
        text: { tr: "Ne teslim edilsin?", en: "What should be delivered?" }
        options:
          - { id: still_images, tr: Görseller, en: Still images }
          - { id: animation, tr: Animasyon, en: Animation }
          - { id: model_file, tr: Model dosyası, en: Model file }
          - { id: technical_drawings, tr: Teknik çizim, en: Technical drawings }
      - *delivery_time
