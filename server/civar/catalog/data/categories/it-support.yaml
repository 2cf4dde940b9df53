slug: it-support
number: 27
group: events-design-it
name: { tr: Teknik destek, en: IT support }
artwork: it
synonyms:
  tr: [bilgisayarcı, bilişim, bilgi işlem, teknik destek]
  en: [tech support, computer technician, it services]
services:
  - slug: computer-repair
    number: 201
    name: { tr: Bilgisayar tamiri, en: Computer repair }
    artwork: it
    synonyms:
      tr: [laptop tamiri, format atma, bilgisayar açılmıyor, bilgisayar yavaş, ssd takma, virüs temizleme]
      en: [laptop repair, pc repair, slow computer, reinstall windows]
    questions:
      - id: computer_type
        type: choice
        text: { tr: "Nasıl bir bilgisayar?", en: "What kind of computer is it?" }
        options:
          - { id: laptop, tr: Dizüstü, en: Laptop }
          - { id: desktop, tr: Masaüstü, en: Desktop }
          - { id: macbook_or_imac, tr: MacBook veya iMac, en: MacBook or iMac }
      - id: problem
        type: choice
        text: { tr: "Ne yapılması gerekiyor?", en: "What needs attention?" }
        options:
          - { id: does_not_turn_on, tr: Açılmıyor, en: Does not turn on }
          - { id: slow_or_overheating, tr: Yavaş veya ısınıyor, en: Slow or overheating }
          - { id: faulty_screen_or_keyboard, tr: Ekran veya klavye arızalı, en: Faulty screen or keyboard }
          - { id: reinstall_or_virus_removal, tr: Format veya virüs temizliği, en: Reinstall or virus removal }
          - { id: liquid_damage, tr: Sıvı döküldü, en: Liquid damage }
          - { id: hardware_upgrade, tr: Parça yükseltme, en: Hardware upgrade }
      - &repair_location
        id: repair_location
        type: choice
        text: { tr: "Cihaza nerede bakılsın?", en: "Where should the device be serviced?" }
        options:
          - { id: customer_address, tr: Benim adresimde, en: At my address }
          - { id: drop_off, tr: Servise götürürüm, en: I can drop it off }
          - { id: pickup, tr: Adresimden alınsın, en: Pick it up from me }
      - &device_model
        id: device_model
        type: text
        text: { tr: "Markası ve modeli ne?", en: "What is the brand and model?" }

  - slug: phone-tablet-repair
    number: 202
    name: { tr: Telefon ve tablet tamiri, en: Phone and tablet repair }
    artwork: phone
    synonyms:
      tr: [telefoncu, ekran değişimi, ekranım kırıldı, batarya değişimi, şarj olmuyor, iphone tamiri]
      en: [cracked screen, battery replacement, iphone repair, ipad repair]
    questions:
      - id: problem
        type: choice
        text: { tr: "Sorun ne?", en: "What is the problem?" }
        options:
          - { id: broken_screen, tr: Ekran kırık, en: Broken screen }
          - { id: battery_drains_fast, tr: Şarjı çabuk bitiyor, en: Battery drains fast }
          - { id: does_not_charge, tr: Şarj olmuyor, en: Does not charge }
          - { id: liquid_damage, tr: Sıvı teması, en: Liquid damage }
          - { id: does_not_turn_on, tr: Açılmıyor, en: Does not turn on }
          - { id: faulty_camera_or_sound, tr: Kamera veya ses arızalı, en: Faulty camera or sound }
      - id: part_preference
        type: choice
        text: { tr: "Parça tercihin ne?", en: "Which parts do you prefer?" }
        options:
          - { id: original, tr: Orijinal, en: Original }
          - { id: compatible, tr: Muadil, en: Compatible }
          - { id: no_preference, tr: Fark etmez, en: No preference }
      - *repair_location
      - *device_model

  - slug: network-setup
    number: 203
    name: { tr: Ağ ve Wi-Fi kurulumu, en: Network and Wi-Fi setup }
    artwork: antenna
    synonyms:
      tr: [modem kurulumu, wifi çekmiyor, internet kablosu çekme, network kurulumu, mesh kurulumu]
      en: [router setup, weak wifi, ethernet cabling]
    questions:
      - id: job_type
        type: choice
        text: { tr: "Ne yapılacak?", en: "What needs doing?" }
        options:
          - { id: router_setup, tr: Modem kurulumu, en: Router setup }
          - { id: extend_wi_fi_coverage, tr: Wi-Fi kapsamasını artırma, en: Extend Wi-Fi coverage }
          - { id: run_cables, tr: Kablo çekme, en: Run cables }
          - { id: set_up_new_network, tr: Sıfırdan ağ kurulumu, en: Set up a new network }
          - { id: fix_connection_problem, tr: Bağlantı sorununu giderme, en: Fix a connection problem }
      - id: property_type
        type: choice
        text: { tr: "Nasıl bir yer için?", en: "What kind of property is it?" }
        options:
          - { id: apartment, tr: Daire, en: Apartment }
          - { id: house, tr: Müstakil ev, en: House }
          - { id: office, tr: Ofis, en: Office }
          - { id: shop_or_cafe, tr: Mağaza veya kafe, en: Shop or cafe }
          - { id: warehouse_or_factory, tr: Depo veya fabrika, en: Warehouse or factory }
      - id: floor_area
        type: number
        text: { tr: "Alan yaklaşık kaç metrekare?", en: "About how large is the area?" }
        unit: { tr: m², en: m² }
      - id: equipment
        type: choice
        text: { tr: "Cihazlar ve malzeme hazır mı?", en: "Do you have the equipment?" }
        options:
          - { id: customer, tr: "Evet, hazır", en: "Yes, I have it" }
          - { id: provider, tr: "Hayır, uzman getirsin", en: "No, the technician should supply it" }

  - slug: data-recovery
    number: 204
    name: { tr: Veri kurtarma, en: Data recovery }
    artwork: search
    synonyms:
      tr: [silinen dosyaları kurtarma, hard disk kurtarma, disk görünmüyor, fotoğraflarım silindi]
      en: [recover deleted files, hard drive recovery, lost photos]
    questions:
      - id: storage_type
        type: choice
        text: { tr: "Veriler hangi cihazda?", en: "Which device holds the data?" }
        options:
          - { id: hard_drive, tr: Sabit disk, en: Hard drive }
          - { id: ssd, tr: SSD, en: SSD }
          - { id: usb_drive_or_memory_card, tr: USB bellek veya hafıza kartı, en: USB drive or memory card }
          - { id: phone_or_tablet, tr: Telefon veya tablet, en: Phone or tablet }
          - { id: server_or_nas, tr: Sunucu veya NAS, en: Server or NAS }
      - id: cause
        type: choice
        text: { tr: "Ne oldu?", en: "What happened?" }
        options:
          - { id: deleted_or_formatted, tr: Silindi veya format atıldı, en: Deleted or formatted }
          - { id: device_not_recognized, tr: Cihaz tanınmıyor, en: Device not recognized }
          - { id: dropped_or_making_noise, tr: Düştü veya ses geliyor, en: Dropped or making noise }
          - { id: liquid_damage, tr: Sıvı teması, en: Liquid damage }
          - { id: malware, tr: Virüs bulaştı, en: Malware }
      - id: capacity
        type: choice
        text: { tr: "Cihazın kapasitesi ne kadar?", en: "What is the device's capacity?" }
        options:
          - { id: up_to_128_gb, tr: "128 GB'a kadar", en: Up to 128 GB }
          - { id: up_to_1_tb, tr: "1 TB'a kadar", en: Up to 1 TB }
          - { id: over_1_tb, tr: "1 TB'tan fazla", en: Over 1 TB }
      - *repair_location

  - slug: business-it-support
    number: 205
    name: { tr: İş yeri bilişim desteği, en: Business IT support }
    artwork: desktop
    synonyms:
      tr: [bilgisayar bakım anlaşması, sunucu kurulumu, yazıcı kurulumu, kurumsal e-posta, yedekleme]
      en: [managed it, server setup, printer setup, office it]
    questions:
      - id: support_area
        type: choice
        text: { tr: "En çok hangi konuda destek gerekiyor?", en: "What do you mainly need help with?" }
        options:
          - { id: computers_and_printers, tr: Bilgisayarlar ve yazıcılar, en: Computers and printers }
          - { id: servers_and_backups, tr: Sunucu ve yedekleme, en: Servers and backups }
          - { id: email_and_cloud, tr: E-posta ve bulut, en: Email and cloud }
          - { id: network_and_security, tr: Ağ ve güvenlik, en: Network and security }
          - { id: all, tr: Hepsi, en: All of these }
      - id: computer_count
        type: number
        text: { tr: "Kaç bilgisayar var?", en: "How many computers are there?" }
      - id: support_mode
        type: choice
        text: { tr: "Destek nasıl verilsin?", en: "How should support be provided?" }
        options:
          - { id: on_site, tr: Yerinde, en: On site }
          - { id: remotely, tr: Uzaktan, en: Remotely }
          - { id: both, tr: İkisi de, en: Both }
      - id: engagement
        type: choice
        text: { tr: "Nasıl çalışmak istersin?", en: "How do you want to work together?" }
        options:
          - { id: one_time_job, tr: Tek seferlik, en: One-time job }
          - { id: as_needed, tr: Gerektikçe, en: As needed }
          - { id: monthly_contract, tr: Aylık bakım anlaşması, en: Monthly contract }
