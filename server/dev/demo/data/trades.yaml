# By category slug. `woman_share` is the share of women; `prices` is the range of starting prices.
cleaning:
  woman_share: 0.85
  prices: [1200, 2600]
  bios:
    - Evleri ve küçük ofisleri kendi evim gibi temizlerim. Malzemeyi ben getiririm, istersen her hafta aynı gün gelirim.
    - İki kişilik ekiple çalışıyoruz. Buharlı makine ve kokusuz ürün kullanıyoruz; bebekli ve kedili evler için uygun.
  project: [Taşınma öncesi 3+1 daire, "Dolap içleri, camlar ve derzler dahil bir günde teslim ettik."]
  certification_title: Hijyen eğitimi belgesi
plumbing:
  woman_share: 0.05
  prices: [500, 1400]
  bios:
    - Su kaçağını termal kamerayla, kırmadan bulurum. İşe başlamadan fiyatı söyler, bitince ortalığı temiz bırakırım.
    - Tesisatçılığı babamın yanında öğrendim. Eski binaların borularını iyi bilirim, işçiliğime bir yıl garanti veririm.
    - Musluktan kolon hattına kadar her işe bakarım. Sık gereken parçalar aracımda hazır, çoğu iş tek ziyarette biter.
  project: [Banyo tesisatı yenileme, Paslanmış boruları söküp yenisini döşedik ve basınç testiyle teslim ettik.]
  certification_title: Sıhhi tesisat ustalık belgesi
electrical:
  woman_share: 0.1
  prices: [450, 1300]
  bios:
    - Arızayı ölçerek bulur, gereksiz parça değiştirmem. Her işten sonra kaçak akım rölesini test ederim.
    - Ev ve dükkânlarda pano, priz ve aydınlatma işleri yapıyorum. Yalnızca TSE belgeli malzeme kullanırım.
  project: [Sigorta panosu yenileme, "Eski panoyu değiştirdik, bütün hatları tek tek etiketledik."]
  certification_title: Elektrik tesisatçısı yeterlilik belgesi
moving:
  woman_share: 0
  prices: [3500, 14000]
  bios:
    - Kapalı kasa araç ve kendi ekibimizle sigortalı taşıyoruz. Söküm, paketleme ve kurulum fiyata dahil.
    - Dar sokaklara ve asansörsüz binalara alışığız. Eşyayı görüp fiyat veririz, taşınma günü rakam değişmez.
  project: [Beşinci kattan asansörlü taşıma, "Sabah paketledik, akşam bütün mobilyalar yeni evde kuruluydu."]
  certification_title: K3 yetki belgesi
painting:
  woman_share: 0.1
  prices: [3000, 12000]
  bios:
    - Eşyalı evde de çalışırım; her yeri örter, çatlakları onarır, iki kat boyarım.
    - Renk seçiminde duvarda numune denerim. Ortalama bir daireyi iki günde, temizlenmiş olarak teslim ederim.
  project: [Salon ve koridor boyası, Alçı tamiratından sonra iki kat silinebilir boya uyguladık.]
  certification_title: İnşaat boyacısı yeterlilik belgesi
renovation:
  woman_share: 0.15
  prices: [5000, 30000]
  bios:
    - Keşiften sonra kalem kalem teklif ve takvim veririm. Moloz atımı dahil bütün işi tek elden yürütürüm.
    - Banyo ve mutfak yenilemede uzmanız. Her akşam işin fotoğrafını gönderiyoruz.
  project: [Anahtar teslim banyo, "Su yalıtımı, seramik ve dolaplar dokuz günde tamamlandı."]
  certification_title: Seramik karo kaplamacısı belgesi
heating-cooling:
  woman_share: 0.05
  prices: [700, 2000]
  bios:
    - Her marka kombi ve klimaya bakıyorum. Değişen parçayı sana teslim eder, servis formu düzenlerim.
    - Yetkili serviste yetiştim. Bakımda baca gazını ölçer, sonucu yazılı veririm.
  project: [Kombi bakımı ve petek temizliği, Isınmayan yedi peteği makineyle temizleyip sistemi dengeledik.]
  certification_title: Isıtma ve doğal gaz tesisatı belgesi
appliance-repair:
  woman_share: 0.05
  prices: [500, 1500]
  bios:
    - Cihazların çoğunu evinde, aynı gün onarırım. Tamire değmeyecekse bunu baştan söylerim.
    - Orijinal yedek parça kullanıyorum. Taktığım her parça bir yıl garantili.
  project: [Çamaşır makinesi rulman değişimi, Sıkmada ses yapan makineyi yerinde onardık.]
  certification_title: Elektrikli ev aletleri ustalık belgesi
furniture:
  woman_share: 0.1
  prices: [600, 2500]
  bios:
    - Hazır mobilyayı kurar, devrilmemesi için duvara sabitlerim. Kutuları da giderken götürürüm.
    - Kendi atölyemde ölçüye göre dolap yapıyor, eski mobilyaları onarıyorum.
  project: [Ölçüye özel kitaplık, Tavana kadar meşe kaplama kitaplığı iki haftada teslim ettik.]
  certification_title: Mobilya imalatı ustalık belgesi
locksmith:
  woman_share: 0
  prices: [500, 1600]
  bios:
    - Kapıyı zarar vermeden açarım. Fiyatı yola çıkmadan söylerim.
    - Kilit, kapı ve pencere işleri yapıyorum. Ölçüyü ücretsiz alır, montajı kendim yaparım.
  project: [Çelik kapı kilit değişimi, İki kilidi tek anahtarla açılan güvenlikli göbeklerle değiştirdik.]
  certification_title: Anahtarcılık ustalık belgesi
garden:
  woman_share: 0.35
  prices: [900, 3000]
  bios:
    - Site ve müstakil ev bahçelerine mevsimlik bakım yapıyorum. Az su isteyen bitkileri öneririm.
    - Ziraat teknikeriyim. Ruhsatlı ürünlerle, çocuklara ve hayvanlara dikkat ederek çalışırım.
  project: [Apartman bahçesi düzenleme, "Çimi yeniledik, lavanta dikip damla sulama kurduk."]
  certification_title: Bahçıvanlık kurs belgesi
pets:
  woman_share: 0.65
  prices: [300, 900]
  bios:
    - Önce tanışmaya gelirim. Her ziyaretten sonra fotoğraf ve kısa bir not gönderirim.
    - İki köpeğim ve bir kedim var. Ürkek hayvanlarla sabırla, yalnızca ödülle çalışırım.
  project: [Tarçın ile dört hafta, Tasmayı çekmeden yürümeyi birlikte öğrendik.]
  certification_title: Evcil hayvan bakımı sertifikası
lessons:
  woman_share: 0.6
  prices: [600, 1500]
  unit: ders
  bios:
    - İlk derste eksikleri belirler, haftalık plan çıkarırım. Veliye her ay kısa bir rapor veririm.
    - Ezberletmeden, bol soruyla anlatırım. Evinde ya da çevrim içi çalışabiliriz.
  project: [Sınava hazırlık programı, Haftalık denemeler ve konu takibiyle sekiz aylık çalışma planı.]
  certification_title: Pedagojik formasyon sertifikası
languages:
  woman_share: 0.65
  prices: [550, 1300]
  unit: ders
  bios:
    - Derslerim konuşma ağırlıklı. İş görüşmesi, sınav ya da seyahat; programı hedefine göre kurarım.
    - Mütercim tercümanlık mezunuyum. Her dersten sonra sana özel notlar gönderirim.
  project: [Konuşma kulübü, Dört kişilik grupla on iki haftalık pratik programı.]
  certification_title: Yabancı dil öğretimi sertifikası
music:
  woman_share: 0.5
  prices: [600, 1400]
  unit: ders
  bios:
    - Konservatuvar mezunuyum. Sevdiğin şarkılardan başlar, notayı yol üstünde öğreniriz.
    - Çocuklarla ve sıfırdan başlayan yetişkinlerle çalışıyorum. İlk ay enstrümanı ben sağlarım.
  project: [Yıl sonu dinletisi, On iki öğrencim ilk kez sahneye çıktı.]
  certification_title: Konservatuvar diploması
coaching:
  woman_share: 0.5
  prices: [600, 1600]
  unit: seans
  bios:
    - Küçük ve ölçülebilir hedeflerle ilerleriz. İlk görüşmede neye ihtiyacın olduğunu birlikte buluruz.
    - Sakin ve sabırlı bir eğitmenim. Temposunu sen belirlersin.
  project: [Sekiz haftalık birebir program, Her hafta bir hedef ve kısa bir değerlendirme.]
  certification_title: Eğitici eğitimi sertifikası
beauty:
  woman_share: 1
  prices: [500, 2000]
  bios:
    - Evine steril setle gelirim. Hassas ciltler için önce küçük bir deneme yaparım.
    - Doğal görünümü severim. Özel günler için önceden prova yapıyoruz.
  project: [Nişan hazırlığı, Gün boyu kalıcı ve doğal bir görünüm.]
  certification_title: Güzellik uzmanlığı belgesi
fitness:
  woman_share: 0.5
  prices: [700, 1600]
  unit: ders
  bios:
    - Spor bilimleri mezunuyum. Evde, sahilde ya da sitenin salonunda çalışabiliriz.
    - Masa başı çalışanlarla ve spora yeni başlayanlarla çalışıyorum. Ekipmanı ben getiririm.
  project: [Sahilde sabah grubu, "Haftada üç gün, altı kişilik başlangıç programı."]
  certification_title: İkinci kademe antrenörlük belgesi
health:
  woman_share: 0.7
  prices: [1000, 2400]
  unit: seans
  bios:
    - Hastane deneyiminden sonra evde hizmet vermeye başladım. Gerektiğinde hekiminle birlikte ilerlerim.
    - İlk görüşmede seni dinler, günlük hayatına uyan bir plan öneririm.
  project: [Ofis çalışanlarına seminer, Günlük alışkanlıklar üzerine iki saatlik atölye.]
  certification_title: Lisans diploması
care:
  woman_share: 1
  prices: [250, 500]
  unit: saat
  bios:
    - İlk yardım eğitimim var, sigara kullanmıyorum. Çalıştığım ailelerden referans verebilirim.
    - Evin düzenine uyar, gün içinde seni haberdar ederim. Önce tanışmayı tercih ederim.
  project: [Haftalık etkinlik planı, "Oyun, yürüyüş ve dinlenme saatlerini aileyle birlikte hazırladık."]
  certification_title: İlk yardımcı belgesi
hair:
  woman_share: 0.6
  prices: [450, 1800]
  bios:
    - Salondaki hizmeti evine getiriyorum. İşim bitince yerde tek tel kalmaz.
    - Yüzüne ve saç yapına uyan, evde kolay şekil alan kesimler yaparım.
  project: [Düğün günü hazırlığı, Beş kişilik aileyi üç saatte hazırladık.]
  certification_title: Kuaförlük ustalık belgesi
events:
  woman_share: 0.6
  prices: [4000, 20000]
  bios:
    - Mekândan müziğe her ayrıntıyı biz takip ederiz, sen misafirlerinle ilgilenirsin.
    - Evde ve bahçede küçük, samimi kutlamalar düzenliyoruz. Kurulum ve toplama dahil.
  project: [Bahçede 60 kişilik nişan, "Süsleme, ses sistemi ve ikramı tek elden hazırladık."]
  certification_title: Etkinlik yönetimi sertifikası
catering:
  woman_share: 0.65
  prices: [1500, 7000]
  bios:
    - Her şeyi aynı gün, mevsim ürünleriyle hazırlarım. Glütensiz ve vegan menülerim de var.
    - Otel mutfaklarında yetiştim. Büyük davetlerden önce tadım yapıyoruz.
  project: [Kırk kişilik davet sofrası, "Sekiz çeşit meze, ara sıcak ve tatlı."]
  certification_title: Aşçılık ustalık belgesi
photo-video:
  woman_share: 0.45
  prices: [2500, 12000]
  bios:
    - Poz verdirmeden, doğal ışıkta çekerim. Düzenlenmiş kareleri bir haftada teslim ederim.
    - Markalar ve aileler için çekim yapıyorum. Yanımda her zaman yedek ekipman olur.
  project: [Moda sahilinde dış çekim, Gün batımında iki saatlik çekim ve 60 düzenlenmiş kare.]
  certification_title: Fotoğrafçılık ustalık belgesi
design:
  woman_share: 0.55
  prices: [2500, 9000]
  bios:
    - Üç taslak ve iki revizyonla çalışırım. Kaynak dosyaların hepsi sende kalır.
    - Ajans deneyimimi küçük işletmelere taşıyorum. Baskı sürecini de takip ederim.
  project: [Mahalle fırını için kimlik, "Logo, tabela ve ambalaj tasarımı."]
  certification_title: Grafik tasarım diploması
software:
  woman_share: 0.4
  prices: [8000, 35000]
  bios:
    - Küçük işletmeleri internete taşıyorum. Her hafta ilerlemeyi gösterir, teslimden sonra üç ay destek veririm.
    - Kapsamı ve takvimi baştan yazılı veririm. Bütün hesaplar senin adına açılır.
  project: [Randevulu işletme sitesi, "Telefonda hızlı açılan, iki dilli site."]
  certification_title: Bilgisayar mühendisliği diploması
it-support:
  woman_share: 0.2
  prices: [500, 1600]
  bios:
    - Arıza tespiti ücretsiz. Onayını almadan işlem yapmam, önce verilerini yedeklerim.
    - Evlere ve küçük ofislere yerinde destek veriyorum. Ne yaptığımı anlaşılır biçimde anlatırım.
  project: [On kişilik ofis ağı, "Kablolama, kablosuz ağ ve otomatik yedekleme kurulumu."]
  certification_title: Bilgisayar teknik servisi belgesi
