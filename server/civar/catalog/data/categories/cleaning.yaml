slug: cleaning
number: 1
group: home
name: { tr: Temizlik, en: Cleaning }
artwork: cleaning
synonyms:
  tr: [temizlikçi, temizlik şirketi, temizlik firması]
  en: [cleaner, cleaning company]
services:
  - slug: home-cleaning
    number: 41
    name: { tr: Ev temizliği, en: Home cleaning }
    artwork: cleaning
    synonyms:
      tr: [gündelikçi, eve temizlikçi, evimi temizletmek, günlük temizlik, dip köşe temizlik, bahar temizliği, bayram temizliği]
      en: [house cleaning, house cleaners, maid, housekeeper, deep clean]
    questions:
      - &home_size
        id: home_size
        type: choice
        text: { tr: "Evin kaç odalı?", en: "How big is your home?" }
        options:
          - { id: studio, tr: Stüdyo, en: Studio }
          - { id: one_bedroom, tr: "1+1", en: 1 bedroom }
          - { id: two_bedrooms, tr: "2+1", en: 2 bedrooms }
          - { id: three_bedrooms, tr: "3+1", en: 3 bedrooms }
          - { id: four_or_more_bedrooms, tr: "4+1 ve üzeri", en: 4 or more bedrooms }
      - &bathroom_count
        id: bathroom_count
        type: number
        text: { tr: "Kaç banyo var?", en: "How many bathrooms are there?" }
      - id: cleaning_type
        type: choice
        text: { tr: "Nasıl bir temizlik istiyorsun?", en: "What kind of cleaning do you need?" }
        options:
          - { id: standard, tr: Standart, en: Standard }
          - { id: with_ironing, tr: Standart ve ütü, en: Standard with ironing }
          - { id: deep, tr: Dip köşe, en: Deep clean }
      - id: frequency
        type: choice
        text: { tr: "Ne sıklıkla olsun?", en: "How often?" }
        options:
          - { id: once, tr: Tek seferlik, en: Just once }
          - { id: weekly, tr: Haftada bir, en: Every week }
          - { id: fortnightly, tr: İki haftada bir, en: Every two weeks }
          - { id: monthly, tr: Ayda bir, en: Every month }
      - &supplies
        id: supplies
        type: choice
        text: { tr: "Temizlik malzemeleri kimden?", en: "Who provides the supplies?" }
        options:
          - { id: customer, tr: Bende var, en: I have them }
          - { id: provider, tr: Gelen getirsin, en: The cleaner brings them }

  - slug: office-cleaning
    number: 42
    name: { tr: Ofis temizliği, en: Office cleaning }
    artwork: office
    synonyms:
      tr: [iş yeri temizliği, işyeri temizliği, büro temizliği, dükkan temizliği, mağaza temizliği]
      en: [commercial cleaning, workplace cleaning, shop cleaning, janitor]
    questions:
      - id: workplace_type
        type: choice
        text: { tr: "Nasıl bir iş yeri?", en: "What kind of workplace is it?" }
        options:
          - { id: office, tr: Ofis, en: Office }
          - { id: shop, tr: Mağaza, en: Shop }
          - { id: restaurant, tr: Kafe veya restoran, en: Cafe or restaurant }
          - { id: clinic, tr: Klinik, en: Clinic }
          - { id: warehouse, tr: Depo veya atölye, en: Warehouse or workshop }
      - &area
        id: area
        type: number
        text: { tr: "Alan yaklaşık kaç metrekare?", en: "Roughly how large is the area?" }
        unit: { tr: m², en: m² }
      - &visit_frequency
        id: visit_frequency
        type: choice
        text: { tr: "Ne sıklıkla temizlensin?", en: "How often should it be cleaned?" }
        options:
          - { id: once, tr: Tek seferlik, en: Just once }
          - { id: daily, tr: Her gün, en: Every day }
          - { id: several_weekly, tr: Haftada birkaç gün, en: A few days a week }
          - { id: weekly, tr: Haftada bir, en: Every week }
          - { id: monthly, tr: Ayda bir, en: Every month }
      - id: working_hours
        type: choice
        text: { tr: "Hangi saatlerde yapılsın?", en: "When should it be done?" }
        options:
          - { id: business_hours, tr: Mesai saatlerinde, en: During business hours }
          - { id: after_hours, tr: Mesai dışında, en: After hours }
          - { id: weekend, tr: Hafta sonu, en: At the weekend }
      - *supplies

  - slug: move-in-cleaning
    number: 43
    name: { tr: Boş ev temizliği, en: Move-in cleaning }
    artwork: sponge
    synonyms:
      tr: [taşınma öncesi temizlik, taşınma temizliği, kiracı sonrası temizlik, boş daire temizliği]
      en: [move-out cleaning, end of tenancy cleaning, empty flat cleaning]
    questions:
      - *home_size
      - *bathroom_count
      - id: home_condition
        type: choice
        text: { tr: "Ev ne durumda?", en: "What condition is the home in?" }
        options:
          - { id: new, tr: Sıfır daire, en: Brand new }
          - { id: vacated, tr: Yeni boşaldı, en: Recently vacated }
          - { id: painted, tr: Yeni boyandı, en: Freshly painted }
          - { id: long_empty, tr: Uzun süredir boş, en: Empty for a long time }
      - &has_utilities
        id: has_utilities
        type: choice
        text: { tr: "Su ve elektrik açık mı?", en: "Are the water and power on?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: post-construction-cleaning
    number: 44
    name: { tr: İnşaat sonrası temizlik, en: Post-construction cleaning }
    artwork: bucket
    synonyms:
      tr: [tadilat sonrası temizlik, inşaat temizliği, boya sonrası temizlik, harç lekesi]
      en: [builders clean, after renovation cleaning, construction dust]
    questions:
      - id: property_type
        type: choice
        text: { tr: "Nasıl bir yer?", en: "What kind of property is it?" }
        options:
          - { id: apartment, tr: Daire, en: Apartment }
          - { id: house, tr: Müstakil ev veya villa, en: House or villa }
          - { id: workplace, tr: İş yeri, en: Workplace }
          - { id: building, tr: Binanın tamamı, en: Whole building }
      - *area
      - id: has_rubble
        type: choice
        text: { tr: "Atılacak moloz var mı?", en: "Is there rubble to remove?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - *has_utilities

  - slug: sofa-cleaning
    number: 45
    name: { tr: Koltuk ve yatak yıkama, en: Sofa and mattress cleaning }
    artwork: bubbles
    synonyms:
      tr: [koltuk yıkama, koltuk temizliği, yatak yıkama, kanepe yıkama, koltukta leke, sandalye yıkama]
      en: [upholstery cleaning, couch cleaning, mattress cleaning, sofa stain]
    questions:
      - id: items
        type: choice
        text: { tr: "Ne yıkanacak?", en: "What needs cleaning?" }
        options:
          - { id: sofa_set, tr: Koltuk takımı, en: Sofa set }
          - { id: corner_sofa, tr: Köşe koltuk, en: Corner sofa }
          - { id: mattress, tr: Yatak, en: Mattress }
          - { id: chairs, tr: Sandalye, en: Chairs }
          - { id: mixed, tr: Birkaçı birden, en: Several of these }
      - &item_count
        id: item_count
        type: number
        text: { tr: "Toplam kaç parça?", en: "How many pieces in all?" }
      - id: fabric
        type: choice
        text: { tr: "Kumaşı ne?", en: "What is the material?" }
        options:
          - { id: woven, tr: Keten veya dokuma, en: Linen or woven }
          - { id: velvet, tr: Kadife, en: Velvet }
          - { id: nubuck, tr: Nubuk veya süet, en: Nubuck or suede }
          - { id: leather, tr: Deri, en: Leather }
      - &has_stains
        id: has_stains
        type: choice
        text: { tr: "İnatçı leke veya koku var mı?", en: "Are there stubborn stains or odors?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: carpet-cleaning
    number: 46
    name: { tr: Halı yıkama, en: Carpet cleaning }
    artwork: soap
    synonyms:
      tr: [halı yıkamacı, halı temizliği, kilim yıkama, halıfleks yıkama, halıda leke]
      en: [rug cleaning, carpet washing, carpet stain]
    questions:
      - id: carpet_type
        type: choice
        text: { tr: "Ne tür halı?", en: "What kind of carpet is it?" }
        options:
          - { id: machine_made, tr: Makine halısı, en: Machine-made }
          - { id: handmade, tr: El dokuması veya yün, en: Handwoven or wool }
          - { id: shaggy, tr: Uzun tüylü, en: Shaggy }
          - { id: silk, tr: İpek veya bambu, en: Silk or bamboo }
          - { id: fitted, tr: Duvardan duvara, en: Wall-to-wall }
      - id: carpet_area
        type: number
        text: { tr: "Toplam kaç metrekare?", en: "What is the total area?" }
        unit: { tr: m², en: m² }
      - id: cleaning_location
        type: choice
        text: { tr: "Nerede yıkansın?", en: "Where should it be cleaned?" }
        options:
          - { id: pickup, tr: Adresten alınsın, en: Collect and return it }
          - { id: on_site, tr: Yerinde, en: On site }
      - *has_stains

  - slug: window-cleaning
    number: 47
    name: { tr: Cam temizliği, en: Window cleaning }
    artwork: window
    synonyms:
      tr: [cam silme, dış cephe cam temizliği, vitrin temizliği, cam balkon temizliği]
      en: [window washer, glass cleaning, facade cleaning]
    questions:
      - id: glass_type
        type: choice
        text: { tr: "Hangi camlar silinecek?", en: "Which glass needs cleaning?" }
        options:
          - { id: windows, tr: Pencereler, en: Windows }
          - { id: balcony, tr: Cam balkon, en: Balcony glazing }
          - { id: shopfront, tr: Vitrin, en: Shopfront }
          - { id: facade, tr: Dış cephe, en: Building facade }
      - id: pane_count
        type: number
        text: { tr: "Yaklaşık kaç cam var?", en: "Roughly how many panes are there?" }
      - id: access
        type: choice
        text: { tr: "Camlara nasıl ulaşılıyor?", en: "How can the glass be reached?" }
        options:
          - { id: inside, tr: İçeriden veya yerden, en: From inside or the ground }
          - { id: ladder, tr: Merdivenle, en: With a ladder }
          - { id: lift, tr: Vinç veya halatla, en: With a lift or ropes }

  - slug: stairwell-cleaning
    number: 48
    name: { tr: Apartman temizliği, en: Apartment building cleaning }
    artwork: houses
    synonyms:
      tr: [merdiven temizliği, bina temizliği, site temizliği, ortak alan temizliği]
      en: [stairwell cleaning, communal area cleaning, staircase cleaning]
    questions:
      - id: floor_count
        type: number
        text: { tr: "Bina kaç katlı?", en: "How many floors does the building have?" }
      - id: apartment_count
        type: number
        text: { tr: "Kaç daire var?", en: "How many apartments are there?" }
      - *visit_frequency
      - id: needs_trash_collection
        type: choice
        text: { tr: "Çöpler de toplansın mı?", en: "Should the trash be collected too?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: curtain-cleaning
    number: 49
    name: { tr: Perde yıkama, en: Curtain and blind cleaning }
    artwork: basket
    synonyms:
      tr: [stor perde yıkama, zebra perde yıkama, tül yıkama, perde temizliği]
      en: [blind cleaning, drape cleaning, curtain washing]
    questions:
      - id: curtain_type
        type: choice
        text: { tr: "Ne tür perde?", en: "What kind of curtains are they?" }
        options:
          - { id: roller, tr: Stor veya zebra, en: Roller or zebra blinds }
          - { id: sheer, tr: Tül, en: Sheer curtains }
          - { id: drapes, tr: Fon perde, en: Drapes }
          - { id: venetian, tr: Jaluzi, en: Venetian blinds }
      - id: curtain_count
        type: number
        text: { tr: "Kaç perde yıkanacak?", en: "How many need cleaning?" }
      - id: needs_rehanging
        type: choice
        text: { tr: "Söküp takma da gerekiyor mu?", en: "Do they need taking down and rehanging?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: dry-cleaning
    number: 50
    name: { tr: Kuru temizleme ve ütü, en: Dry cleaning and ironing }
    artwork: shirt
    synonyms:
      tr: [kuru temizlemeci, ütücü, evde ütü, çamaşırhane, yorgan yıkama]
      en: [dry cleaner, laundry, ironing, duvet cleaning]
    questions:
      - id: laundry_service
        type: choice
        text: { tr: "Neye ihtiyacın var?", en: "What do you need?" }
        options:
          - { id: dry_cleaning, tr: Kuru temizleme, en: Dry cleaning }
          - { id: wash_and_iron, tr: Yıkama ve ütü, en: Washing and ironing }
          - { id: ironing, tr: Sadece ütü, en: Ironing only }
      - id: garment_type
        type: choice
        text: { tr: "Çoğunlukla neler var?", en: "What are most of the items?" }
        options:
          - { id: everyday, tr: Gömlek ve günlük giysi, en: Shirts and everyday clothes }
          - { id: suits, tr: Takım elbise veya mont, en: Suits or coats }
          - { id: gowns, tr: Abiye veya gelinlik, en: Evening or wedding gowns }
          - { id: bedding, tr: Yorgan veya battaniye, en: Duvets or blankets }
      - *item_count
      - id: needs_pickup
        type: choice
        text: { tr: "Adresinden alınsın mı?", en: "Should they be collected from you?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
