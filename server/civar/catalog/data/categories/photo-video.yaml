slug: photo-video
number: 24
group: events-design-it
name: { tr: Fotoğraf ve video, en: Photo and video }
artwork: photo
synonyms:
  tr: [fotoğrafçı, kameraman, çekim, fotoğraf stüdyosu]
  en: [photographer, videographer, photo shoot]
services:
  - slug: wedding-photography
    number: 186
    name: { tr: Düğün fotoğrafçısı, en: Wedding photography }
    artwork: bride
    synonyms:
      tr: [dış çekim, düğün hikayesi, düğün klibi, nişan çekimi, gelin damat çekimi]
      en: [wedding photographer, wedding video, engagement shoot]
    questions:
      - id: coverage
        type: choice
        text: { tr: "Neler çekilsin?", en: "What should be covered?" }
        options:
          - { id: outdoor_portraits_only, tr: Yalnızca dış çekim, en: Outdoor portraits only }
          - { id: ceremony_only, tr: Yalnızca tören, en: Ceremony only }
          - { id: portraits_and_ceremony, tr: Dış çekim ve tören, en: Portraits and ceremony }
          - { id: whole_day, tr: Hazırlıktan itibaren tüm gün, en: The whole day }
      - &media_type
        id: media_type
        type: choice
        text: { tr: "Fotoğraf mı, video mu?", en: "Photos or video?" }
        options:
          - { id: photos, tr: Fotoğraf, en: Photos }
          - { id: video, tr: Video, en: Video }
          - { id: both, tr: İkisi de, en: Both }
      - id: needs_album
        type: choice
        text: { tr: "Basılı albüm istiyor musun?", en: "Do you want a printed album?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: "Hayır, dijital yeterli", en: "No, digital only" }
      - &needs_drone
        id: needs_drone
        type: choice
        text: { tr: "Drone çekimi olsun mu?", en: "Do you want drone footage?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: event-photography
    number: 187
    name: { tr: Etkinlik çekimi, en: Event photography }
    artwork: events
    synonyms:
      tr: [doğum günü fotoğrafçısı, etkinlik fotoğrafçısı, mezuniyet çekimi, sünnet çekimi]
      en: [event photographer, party photographer, conference photos]
    questions:
      - id: event_type
        type: choice
        text: { tr: "Ne tür bir etkinlik?", en: "What kind of event is it?" }
        options:
          - { id: wedding, tr: Düğün veya nikâh, en: Wedding }
          - { id: engagement_or_henna_night, tr: "Söz, nişan veya kına", en: Engagement or henna night }
          - { id: birthday_or_party, tr: Doğum günü veya parti, en: Birthday or party }
          - { id: circumcision_or_mevlit, tr: Sünnet veya mevlit, en: Circumcision feast or mevlit }
          - { id: corporate_event, tr: Kurumsal etkinlik, en: Corporate event }
          - { id: other, tr: Başka bir etkinlik, en: Another event }
      - *media_type
      - id: event_hours
        type: number
        text: { tr: "Kaç saat sürecek?", en: "How many hours will it last?" }
        unit: { tr: saat, en: hours }
      - id: guest_count
        type: number
        text: { tr: "Yaklaşık kaç kişi katılacak?", en: "About how many guests?" }

  - slug: portrait-photography
    number: 188
    name: { tr: Portre ve aile çekimi, en: Portrait and family photography }
    artwork: photo
    synonyms:
      tr: [bebek fotoğrafçısı, yenidoğan çekimi, aile fotoğrafı, kurumsal portre, cv fotoğrafı]
      en: [headshots, newborn photos, family photographer]
    questions:
      - id: shoot_type
        type: choice
        text: { tr: "Nasıl bir çekim istiyorsun?", en: "What kind of shoot do you want?" }
        options:
          - { id: personal_portrait, tr: Kişisel portre, en: Personal portrait }
          - { id: business_headshot, tr: Kurumsal portre, en: Business headshot }
          - { id: couple_or_family, tr: Çift veya aile, en: Couple or family }
          - { id: baby_or_child, tr: Bebek veya çocuk, en: Baby or child }
          - { id: fashion, tr: Moda, en: Fashion }
      - id: person_count
        type: number
        text: { tr: "Çekimde kaç kişi olacak?", en: "How many people will be photographed?" }
      - &shoot_location
        id: shoot_location
        type: choice
        text: { tr: "Çekim nerede olsun?", en: "Where should the shoot be?" }
        options:
          - { id: in_studio, tr: Stüdyoda, en: In a studio }
          - { id: customer_address, tr: Evde veya iş yerinde, en: At home or work }
          - { id: outdoors, tr: Dış mekânda, en: Outdoors }
      - id: photo_count
        type: number
        text: { tr: "Kaç düzenlenmiş fotoğraf istiyorsun?", en: "How many edited photos do you want?" }

  - slug: product-photography
    number: 189
    name: { tr: Ürün çekimi, en: Product photography }
    artwork: package
    synonyms:
      tr: [ürün fotoğrafçısı, e-ticaret çekimi, katalog çekimi, yemek çekimi, dekupe]
      en: [product photographer, e-commerce photos, food photography]
    questions:
      - id: product_type
        type: choice
        text: { tr: "Ne tür ürünler çekilecek?", en: "What kind of products?" }
        options:
          - { id: clothing, tr: Giyim, en: Clothing }
          - { id: jewelry_and_accessories, tr: Takı ve aksesuar, en: Jewelry and accessories }
          - { id: food_and_drink, tr: Yiyecek ve içecek, en: Food and drink }
          - { id: cosmetics, tr: Kozmetik, en: Cosmetics }
          - { id: furniture_and_large_items, tr: Mobilya ve büyük ürünler, en: Furniture and large items }
          - { id: other, tr: Başka ürünler, en: Other products }
      - id: product_count
        type: number
        text: { tr: "Kaç ürün var?", en: "How many products?" }
      - id: style
        type: choice
        text: { tr: "Çekim tarzı nasıl olsun?", en: "Which style do you want?" }
        options:
          - { id: white_background, tr: Beyaz fon, en: White background }
          - { id: styled_set, tr: Dekorlu, en: Styled set }
          - { id: with_model, tr: Mankenli, en: With a model }
      - *shoot_location

  - slug: video-production
    number: 190
    name: { tr: Tanıtım filmi ve video kurgu, en: Video production and editing }
    artwork: clapper
    synonyms:
      tr: [tanıtım videosu, reklam filmi, video montaj, drone çekimi, reels çekimi, klip çekimi]
      en: [promo video, video editor, drone footage, commercial]
    questions:
      - id: video_type
        type: choice
        text: { tr: "Nasıl bir video?", en: "What kind of video?" }
        options:
          - { id: promo_or_commercial, tr: Tanıtım veya reklam, en: Promo or commercial }
          - { id: social_media, tr: Sosyal medya, en: Social media }
          - { id: property_tour, tr: Emlak veya mekân, en: Property tour }
          - { id: music_video, tr: Müzik klibi, en: Music video }
          - { id: training_or_interview, tr: Eğitim veya röportaj, en: Training or interview }
      - id: scope
        type: choice
        text: { tr: "Neye ihtiyacın var?", en: "What do you need?" }
        options:
          - { id: filming_only, tr: Yalnızca çekim, en: Filming only }
          - { id: editing_only, tr: Yalnızca kurgu, en: Editing only }
          - { id: filming_and_editing, tr: Çekim ve kurgu, en: Filming and editing }
          - { id: script_filming_and_editing, tr: "Senaryo, çekim ve kurgu", en: "Script, filming and editing" }
      - id: video_minutes
        type: number
        text: { tr: "Video yaklaşık kaç dakika olsun?", en: "About how many minutes should the video be?" }
        unit: { tr: dakika, en: minutes }
      - *needs_drone
      - id: delivery_time
        type: choice
        text: { tr: "Ne kadar sürede teslim edilsin?", en: "How soon do you need it delivered?" }
        options:
          - { id: within_few_days, tr: Birkaç gün içinde, en: Within a few days }
          - { id: within_2_weeks, tr: "2 hafta içinde", en: Within 2 weeks }
          - { id: within_month, tr: "1 ay içinde", en: Within a month }
          - { id: no_rush, tr: Acelesi yok, en: No rush }
