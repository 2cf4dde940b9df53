slug: software
number: 26
group: events-design-it
name: { tr: Yazılım, en: Software }
artwork: developer
synonyms:
  tr: [yazılımcı, programcı, dijital ajans, dijital pazarlama]
  en: [developer, programmer, digital agency, digital marketing]
services:
  - slug: website-development
    number: 196
    name: { tr: Web sitesi yapımı, en: Website development }
    artwork: globe
    synonyms:
      tr: [web tasarım, site yaptırmak, internet sitesi, e-ticaret sitesi, wordpress, web tasarımcı]
      en: [web design, web developer, online store, landing page]
    questions:
      - id: site_type
        type: choice
        text: { tr: "Nasıl bir site istiyorsun?", en: "What kind of website do you need?" }
        options:
          - { id: company_website, tr: Kurumsal site, en: Company website }
          - { id: online_store, tr: E-ticaret sitesi, en: Online store }
          - { id: personal_site_or_blog, tr: Kişisel site veya blog, en: Personal site or blog }
          - { id: landing_page, tr: Tek sayfalık tanıtım, en: Landing page }
          - { id: booking_site, tr: Randevu veya rezervasyon, en: Booking site }
      - id: page_count
        type: number
        text: { tr: "Yaklaşık kaç sayfa olacak?", en: "About how many pages?" }
      - id: content
        type: choice
        text: { tr: "Yazılar ve görseller hazır mı?", en: "Are the text and images ready?" }
        options:
          - { id: ready, tr: "Evet, hazır", en: "Yes, ready" }
          - { id: partly_ready, tr: Bir kısmı hazır, en: Partly ready }
          - { id: needed, tr: "Hayır, hazırlansın", en: "No, I need them" }
      - id: hosting
        type: choice
        text: { tr: "Alan adın ve hostingin var mı?", en: "Do you have a domain and hosting?" }
        options:
          - { id: both, tr: İkisi de var, en: I have both }
          - { id: domain_only, tr: Yalnızca alan adı, en: Domain only }
          - { id: neither, tr: İkisi de yok, en: Neither }
      - &industry
        id: industry
        type: text
        text: { tr: "Hangi sektörde, ne iş yapıyorsun?", en: "What does your business do?" }

  - slug: mobile-app-development
    number: 197
    name: { tr: Mobil uygulama geliştirme, en: Mobile app development }
    artwork: phone
    synonyms:
      tr: [uygulama yaptırmak, mobil yazılımcı, ios uygulama, android uygulama, aplikasyon]
      en: [app developer, ios app, android app]
    questions:
      - id: platform
        type: choice
        text: { tr: "Hangi platformlar için?", en: "For which platforms?" }
        options:
          - { id: ios, tr: iOS, en: iOS }
          - { id: android, tr: Android, en: Android }
          - { id: both, tr: İkisi de, en: Both }
      - &project_stage
        id: project_stage
        type: choice
        text: { tr: "Proje hangi aşamada?", en: "What stage is the project at?" }
        options:
          - { id: idea, tr: Fikir aşamasında, en: Just an idea }
          - { id: requirements_are_ready, tr: İhtiyaçlar belli, en: Requirements are ready }
          - { id: design_is_ready, tr: Tasarım hazır, en: Design is ready }
          - { id: existing_product, tr: Var olan geliştirilecek, en: Improving an existing product }
      - id: app_size
        type: choice
        text: { tr: "Uygulama ne kadar kapsamlı?", en: "How complex is the app?" }
        options:
          - { id: basic, tr: Birkaç tanıtım ekranı, en: A few information screens }
          - { id: standard, tr: Üyelik ve yönetim paneli, en: Accounts and an admin panel }
          - { id: advanced, tr: "Ödeme, harita veya mesajlaşma da var", en: "Payments, maps or chat too" }
      - id: main_purpose
        type: text
        text: { tr: "Uygulama kısaca ne yapacak?", en: "In short, what will the app do?" }

  - slug: custom-software
    number: 198
    name: { tr: Özel yazılım ve otomasyon, en: Custom software and automation }
    artwork: desktop
    synonyms:
      tr: [program yazdırmak, stok takip programı, crm, pazaryeri entegrasyonu, excel makro]
      en: [business software, api integration, automation, excel macro]
    questions:
      - id: software_type
        type: choice
        text: { tr: "Nasıl bir yazılım gerekiyor?", en: "What kind of software do you need?" }
        options:
          - { id: web_application, tr: Web uygulaması, en: Web application }
          - { id: desktop_program, tr: Masaüstü programı, en: Desktop program }
          - { id: integration, tr: Entegrasyon, en: Integration }
          - { id: spreadsheet_or_report_automation, tr: Excel veya rapor otomasyonu, en: Spreadsheet or report automation }
      - *project_stage
      - id: user_count
        type: number
        text: { tr: "Yaklaşık kaç kişi kullanacak?", en: "About how many people will use it?" }
      - id: needs_maintenance
        type: choice
        text: { tr: "Teslimden sonra bakım desteği istiyor musun?", en: "Do you want maintenance after delivery?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - id: main_purpose
        type: text
        text: { tr: "Yazılım kısaca ne yapacak?", en: "In short, what will the software do?" }

  - slug: social-media-management
    number: 199
    name: { tr: Sosyal medya yönetimi, en: Social media management }
    artwork: megaphone
    synonyms:
      tr: [instagram yönetimi, sosyal medya uzmanı, sosyal medya ajansı, içerik üretimi, post tasarımı]
      en: [social media manager, instagram management, content creation]
    questions:
      - id: account_count
        type: number
        text: { tr: "Kaç hesap yönetilecek?", en: "How many accounts need managing?" }
      - id: monthly_post_count
        type: number
        text: { tr: "Ayda kaç paylaşım istiyorsun?", en: "How many posts a month?" }
      - id: content
        type: choice
        text: { tr: "İçerikleri kim hazırlasın?", en: "Who creates the content?" }
        options:
          - { id: customer, tr: Ben hazırlarım, en: I will }
          - { id: provider_design, tr: Uzman tasarım ve metin hazırlasın, en: The professional designs and writes it }
          - { id: provider_production, tr: Uzman çekim de yapsın, en: The professional also shoots it }
      - id: program_duration
        type: choice
        text: { tr: "Ne kadar süre çalışmak istiyorsun?", en: "How long should the program last?" }
        options:
          - { id: one_month, tr: "1 ay", en: "1 month" }
          - { id: three_months, tr: "3 ay", en: "3 months" }
          - { id: six_months, tr: "6 ay", en: "6 months" }
          - { id: one_year, tr: "1 yıl", en: "1 year" }
      - *industry

  - slug: seo-online-ads
    number: 200
    name: { tr: SEO ve internet reklamları, en: SEO and online ads }
    artwork: chart
    synonyms:
      tr: [seo uzmanı, google reklamı, google ads, instagram reklamı, google'da üst sıraya çıkmak]
      en: [search engine optimization, google ads, meta ads, ppc]
    questions:
      - id: channel
        type: choice
        text: { tr: "Hangi konuda destek istiyorsun?", en: "What do you need help with?" }
        options:
          - { id: seo, tr: SEO, en: SEO }
          - { id: google_ads, tr: Google reklamları, en: Google ads }
          - { id: social_media_ads, tr: Sosyal medya reklamları, en: Social media ads }
          - { id: maps_and_business_profile, tr: Harita ve işletme profili, en: Maps and business profile }
          - { id: several, tr: Birden fazlası, en: Several of these }
      - id: goal
        type: choice
        text: { tr: "Asıl hedefin ne?", en: "What is your main goal?" }
        options:
          - { id: online_sales, tr: Online satış, en: Online sales }
          - { id: calls_and_leads, tr: Telefon ve başvuru almak, en: Calls and leads }
          - { id: website_traffic, tr: Site ziyaretçisi, en: Website traffic }
          - { id: brand_awareness, tr: Marka bilinirliği, en: Brand awareness }
      - id: engagement
        type: choice
        text: { tr: "Nasıl çalışmak istersin?", en: "How do you want to work together?" }
        options:
          - { id: one_time_audit, tr: Tek seferlik analiz, en: One-time audit }
          - { id: one_time_setup, tr: Tek seferlik kurulum, en: One-time setup }
          - { id: monthly_management, tr: Aylık yönetim, en: Monthly management }
      - *industry
