# Quotes by service. The first of each list is the demo provider's, if he offers that service.
leak-repair:
  - price_try: 1450
    price_type: fixed
    includes_materials: true
    duration_text: 2 saat
    message: Kaçağı kırmadan bulurum, yarın sabah gelebilirim. İşçiliğim bir yıl garantili.
  - price_try: 1200
    price_type: estimate
    duration_text: Yarım gün
    message: Fiyat borunun durumuna göre değişebilir. Başlamadan önce netleştiririm.
  - price_try: 2200
    price_type: fixed
    includes_materials: true
    duration_text: 3 saat
    message: Termal kamerayla kontrol edip eskiyen bağlantıların hepsini yeniliyorum.
  - price_try: 1350
    price_type: fixed
    includes_materials: false
    duration_text: 1 saat
    message: Yakındayım, bugün akşamüstü uğrayabilirim. Parça gerekirse fişiyle getiririm.
blocked-drain:
  - price_try: 1100
    price_type: fixed
    duration_text: 1 saat
    message: Gideri makineyle açıp kamerayla kontrol ediyorum. Kırma dökme olmaz.
  - price_try: 950
    price_type: estimate
    duration_text: 2 saat
    message: Tıkanıklık ana hatta değilse bu fiyata açarım.
boiler-service:
  - price_try: 1200
    price_type: fixed
    includes_materials: true
    duration_text: 1 saat
    message: Brülör ve eşanjör temizliği, genleşme tankı ve baca kontrolü dahil.
  - price_try: 1400
    price_type: fixed
    duration_text: 2 saat
    message: Bakımdan sonra peteklerin havasını da alıyorum.
home-cleaning:
  - price_try: 3200
    price_type: fixed
    includes_materials: true
    duration_text: 1 gün
    message: İki kişi geliyoruz. Evcil hayvanlara zararsız ürünler kullanıyoruz.
  - price_try: 2600
    price_type: estimate
    includes_materials: false
    duration_text: 1 gün
    message: Boya ve harç kalıntısı çoksa süre uzayabilir, önceden haber veririm.
