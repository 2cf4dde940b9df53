# Requests of other customers around Kadıköy. `age_hours` is the time since posting.
nearby:
  - service: leak-repair
    age_hours: 0.2
    is_urgent: true
    artwork: [droplet, bucket]
    answers: { leak_location: kitchen, leak_count: 1, is_water_shut_off: "yes" }
    description: Mutfak evyesinin altındaki boru patladı. Vanayı kapattık ama evde şu an su yok.
  - service: blocked-drain
    age_hours: 0.7
    is_urgent: true
    answers: { blockage_location: shower, severity: overflowing, has_used_chemicals: "yes" }
    description: Banyo gideri tamamen tıkandı, su geri taşıyor. Lavabo açıcı denedim, işe yaramadı.
  - service: boiler-service
    age_hours: 2
    budget_try: 1500
    artwork: [thermometer]
    answers: { boiler_type: condensing, last_service: three_years, needs_radiator_flush: "yes" }
    description: Kombinin yıllık bakımı gecikti. Petekler de eskisi kadar ısınmıyor, bakabilir misiniz?
  - service: leak-repair
    age_hours: 3.5
    budget_try: 2000
    artwork: [bathtub, droplet, shower]
    answers: { leak_location: bathroom, leak_count: 2, is_water_shut_off: "no" }
    description: Alt komşunun banyo tavanında leke oluştu. Küvetin giderinden sızdığını düşünüyoruz.
  - service: blocked-drain
    age_hours: 6
    answers: { blockage_location: kitchen_sink, severity: slow, has_used_chemicals: "no" }
    description: Mutfak lavabosu çok yavaş akıyor ve koku yapıyor. Hafta içi 18.00'den sonra evdeyim.
  - service: leak-repair
    age_hours: 9
    answers: { leak_location: toilet, leak_count: 1, is_water_shut_off: "yes" }
    description: Gömme rezervuarın altından sürekli su sızıyor, bu ay fatura iki katı geldi.
  - service: boiler-service
    age_hours: 20
    answers: { boiler_type: condensing, last_service: not_sure, needs_radiator_flush: not_sure }
    description: Yeni taşındık, kombinin en son ne zaman bakım gördüğünü bilmiyoruz. Genel kontrol istiyoruz.
  - service: blocked-drain
    age_hours: 27
    budget_try: 1200
    artwork: [plunger]
    answers: { blockage_location: main_drain, severity: slow, has_used_chemicals: "yes" }
    description: Kafemizin mutfak gideri haftada bir tıkanıyor. Kalıcı bir çözüm arıyoruz.
  - service: leak-repair
    age_hours: 45
    budget_try: 1000
    answers: { leak_location: outside, leak_count: 1, is_water_shut_off: "no" }
    description: Bahçe musluğunun bağlantı yerinden damlıyor. Acelesi yok, hafta sonu da olur.
  - service: boiler-service
    age_hours: 60
    budget_try: 3000
    answers: { boiler_type: condensing, last_service: last_year, needs_radiator_flush: "no" }
    description: Aynı apartmanda üç dairenin kombi bakımını aynı gün yaptırmak istiyoruz.
  - service: leak-repair
    age_hours: 80
    artwork: [plumbing]
    answers: { leak_location: wall_or_ceiling, is_water_shut_off: not_sure }
    description: Koridordaki duvar nemlendi, boyası kabarıyor. Mümkünse kırmadan tespit edilsin.
  - service: home-cleaning
    age_hours: 4
    budget_try: 2500
    answers: { home_size: two_bedrooms, bathroom_count: 1, cleaning_type: deep, frequency: once, supplies: customer }
    description: Hafta sonu misafir gelecek. Camlar ve mutfak dolapları dahil genel temizlik istiyorum.
  - service: electrical-repair
    age_hours: 1
    is_urgent: true
    answers: { fault: tripping, affected_area: some_rooms, is_power_shut_off: "yes" }
    description: Fırını açınca sigorta atıyor, mutfaktaki prizlerin hiçbiri çalışmıyor.

# Requests of the demo customer. Jobs add the accepted and the completed ones.
own:
  - service: leak-repair
    age_hours: 5
    budget_try: 1800
    artwork: [droplet, bathtub]
    answers: { leak_location: bathroom, leak_count: 1, is_water_shut_off: "yes" }
    description: Banyo lavabosunun altındaki boru damlatıyor, dolabın tabanı ıslandı. Fayans kırılmadan çözülmesini istiyorum.
  - service: home-cleaning
    age_hours: 100
    answers: { home_size: two_bedrooms, bathroom_count: 1, cleaning_type: deep, frequency: once, supplies: provider }
    description: Tadilat sonrası evin detaylı temizliği gerekiyor. Evde bir kedimiz var.
  - service: water-filter
    age_hours: 30
    answers: { filter_job: installation, filter_type: under_sink }
    description: Tezgâh altına su arıtma cihazı takılacak. Cihazı aldım, yalnızca montaj gerekiyor.
  - service: socket-installation
    age_hours: 290
    is_cancelled: true
    answers: { job_type: installation, point_count: 2, has_wiring: "no", materials: provider }
    description: Çalışma odasına iki yeni topraklı priz eklenmesini istiyorum.
  - service: boiler-service
    age_hours: 900
    answers: { boiler_type: condensing, last_service: three_years, needs_radiator_flush: "no" }
    description: Kış gelmeden kombinin yıllık bakımını yaptırmak istiyorum.
