# The demo accounts' own jobs. `parties` names the demo accounts that take part. A step's key is an
# action of dev/demo/jobs.py, and the steps follow one another by an hour.
- parties: both
  service: boiler-service
  age_days: 7
  description: Kombi iki yıldır bakım görmedi, su basıncı da sürekli düşüyor.
  terms: { price_try: 1200, price_type: fixed, includes_materials: false, duration_text: 1 saat, message: "Genleşme tankına da bakar, baca gazını ölçerim." }
  steps:
    - complete: 1200
    - review: { stars: 5, text: "Basınç sorununu hemen buldu, ek ücret de istemedi. Kombi artık çok sessiz çalışıyor." }
    - reply: Teşekkürler Ayşe Hanım. Basınç yine düşerse yazın, uğrarım.

- parties: customer
  service: sofa-cleaning
  age_days: 6
  description: Üçlü koltuk ve iki berjer yıkanacak. Birinde çay lekesi var.
  terms: { price_try: 1400, price_type: fixed, includes_materials: true, duration_text: 2 saat, message: "Yerinde yıkıyoruz, akşama kurumuş olur." }
  steps:
    - provider_cancel: Makinemiz arızalandı, bu hafta gelemeyeceğiz. Kusura bakmayın.

- parties: provider
  service: blocked-drain
  age_days: 5
  description: Banyo gideri çok yavaş akıyor, ilaç döktük ama açılmadı.
  terms: { price_try: 950, price_type: fixed, includes_materials: true, duration_text: 1 saat, message: "Makineyle açarım, kırma dökme olmaz." }
  steps:
    - cancel: Apartman yönetimi ana gideri açtırdı, gerek kalmadı.

- parties: provider
  service: leak-repair
  age_days: 4
  description: Çamaşır makinesinin musluğu damlatıyor, duvar da nemlendi.
  terms: { price_try: 900, price_type: estimate, includes_materials: false, duration_text: 1 saat, message: "Büyük ihtimalle ara musluk. Görünce netleştiririm." }
  steps:
    - request_price_change: { price_try: 1150, reason: "Duvar içindeki dirsek de çatlamış, onu da değiştirmek gerekiyor." }
    - decide: approve
    - complete: 1150
    - review: { stars: 5, text: "Ek iş çıkınca önce gösterdi, onayımı aldı, sonra yaptı. Sürpriz fiyat yok." }

- parties: customer
  service: home-cleaning
  age_days: 3
  description: 2+1 daire için genel temizlik. Camlar ve balkon da dahil olsun.
  terms: { price_try: 2000, price_type: fixed, includes_materials: true, duration_text: Tam gün, message: "Malzemeleri ben getiriyorum, sabah dokuzda başlarım." }
  steps:
    - request_price_change: { price_try: 2400, reason: "Fırın ve buzdolabı içi de temizlenecekse ek süre gerekiyor." }
    - decide: decline
    - provider_complete: null

- parties: provider
  service: boiler-service
  age_days: 2
  price_try: 1200
  steps:
    - set_appointment: { days_ahead: 3, hour: 15 }

- parties: both
  service: blocked-drain
  age_days: 1
  description: Mutfak lavabosu tamamen tıkandı, alttaki dolaba da su sızıyor.
  terms: { price_try: 1450, price_type: fixed, includes_materials: true, duration_text: 2 saat, message: "Gideri makineyle açar, sızıntıya da aynı gün bakarım." }
  steps:
    - set_appointment: { days_ahead: 1, hour: 10 }
    - request_price_change: { price_try: 1750, reason: "Fotoğrafta sifonun çatlak olduğu görünüyor, değişmesi gerekiyor." }
