# Invented review texts for the demo data.
by_stars:
  5:
    - Söylediği saatte geldi, söylediği fiyata yaptı. Daha ne olsun.
    - Mesajıma beş dakikada döndü. Baştan sona her şey sorunsuzdu.
    - İkinci kez çalışıyoruz, yine çok memnun kaldık.
    - İşini gerçekten severek yapıyor. Komşularıma da önerdim.
    - Çok titiz ve kibar. Her adımı tek tek anlattı, aklımda soru kalmadı.
    - Üç teklif almıştım. En ucuzu değildi ama iyi ki onu seçmişim.
    - Ellerine sağlık, beklediğimden çok daha iyi oldu.
    - Son dakika yazmama rağmen programında yer açtı. Çok teşekkürler.
    - Dürüst biri. Gerek olmayan hiçbir şeyi önermedi.
    - Annem için ayarlamıştım, çok memnun kalmış. Sabrı için ayrıca teşekkür ederim.
    - Hızlı, düzenli, güler yüzlü. Artık başkasını aramam.
    - Ertesi gün yazıp her şey yolunda mı diye sordu. Böylesi az bulunur.
    - Fiyatı baştan net söyledi, sonradan bir kuruş eklemedi.
    - Gönül rahatlığıyla tavsiye ederim.
  4:
    - Sonuçtan memnunum. Yarım saat gecikti ama önceden haber verdi.
    - İşini iyi biliyor. Fiyat biraz yüksek geldi, yine de değdi.
    - Gayet iyiydi. Yoğun olduğu için birkaç gün beklemek gerekti.
    - Küçük bir eksik kalmıştı, söyleyince hemen ilgilendi.
    - Mesajlara biraz geç dönüyor ama işine diyecek yok.
    - Beklediğim gibiydi, yine çalışırım.
  3:
    - İş fena olmadı ama randevu iki kez ertelendi.
    - Ortalama. Biraz aceleye geldiğini düşünüyorum.
    - Konuştuğumuzdan uzun sürdü. Sonuç idare eder.
  2:
    - İki saat geç kaldı ve haber vermedi. Sonuç da beklediğim gibi olmadı.
    - Baştan konuştuğumuz şeylerin bir kısmı eksik kaldı.
  1:
    - Memnun kalmadım. Aynı iş için başkasıyla yeniden anlaşmak zorunda kaldım.

# Five-star texts that suit any service of the category.
by_category:
  cleaning:
    - Her yer pırıl pırıl oldu. Benim bile unuttuğum köşeleri atlamamış.
    - Kedim olduğunu söyleyince kokusuz ürün kullandı. Çok düşünceli.
    - Çıkmaz sandığım lekeler çıktı.
    - Hiçbir şeyi tarif etmem gerekmedi, eşyaları da aynen yerine koydu.
  plumbing:
    - Sorunu on dakikada buldu, tek fayans kırmadan halletti.
    - Pazar sabahı yazdım, bir saat sonra kapıdaydı. Alt komşu da rahat etti.
    - Değiştirdiği parçayı gösterdi, çıkarken yerleri de sildi.
    - Önceki usta bütün tesisat değişmeli demişti. Küçük bir parçayla çözdü.
  electrical:
    - Kabloları çok düzgün topladı, panoyu da tek tek etiketledi.
    - Her şeyi ölçerek kontrol etti, topraklamadaki eksiği de gösterdi.
    - Aylardır ertelediğim işi bir saatte bitirdi.
  moving: [Dördüncü kattan asansörsüz indirdiler ve tek çizik yok., Her şeyi özenle sardılar. Öğlene iş bitmişti.]
  painting:
    - Kestirmeler cetvelle çizilmiş gibi. Yerde tek damla boya yok.
    - Renk seçiminde çok yardımcı oldu, ev aydınlandı.
    - Eşyaları tek tek örttü, söz verdiği gün teslim etti.
  renovation: [Her akşam fotoğraf gönderdi ve gününde teslim etti., İşçilik çok temiz. Molozu da kendileri kaldırdı.]
  heating-cooling: [Farkı ilk akşamdan hissettik., Cihazı nasıl daha verimli kullanacağımı da anlattı.]
  appliance-repair: [Yenisini almayı düşünüyordum. Yarım saatte çalıştırdı., Parçası yanındaydı ve ilk gelişte çözdü.]
  furniture: [Milimi milimine oturdu. Çok sağlam iş., Bütün aletleri yanındaydı. Ortalığı da toplayıp gitti.]
  locksmith: [Yirmi dakikada geldi ve hiçbir yere zarar vermedi., Eli çok çabuk. Fiyatı da yola çıkmadan söyledi.]
  garden: [Bahçe kendine geldi. Bakım için not da bıraktı., Atıkları da götürdü. Tertemiz teslim aldık.]
  pets: [Bizimki yabancıları pek sevmez ama ona hemen alıştı., Sürekli fotoğraf gönderdi. İçim çok rahattı.]
  lessons: [Kızım ilk kez dersi sevdiğini söyledi., Eksikleri ilk derste buldu ve ona göre plan yaptı.]
  languages: [İlk dersten konuşturmaya başladı. Çekingenliğim geçti., Dersler hiç sıkmıyor. Materyalleri de çok iyi.]
  music: [Kırkımdan sonra başladım ve şimdiden ilk parçamı çıkardım., Oğlum ders gününü iple çekiyor.]
  coaching: [Her görüşmeden net bir planla çıktım., Çok iyi dinliyor ve doğru soruları soruyor.]
  beauty: [Hijyene çok dikkat ediyor. Eli de çok hafif., Tam istediğim gibi doğal durdu.]
  fitness: [Programı dizimdeki sakatlığa göre uyarladı., İlk defa bir programı yarıda bırakmadım.]
  health: [Uzun uzun dinledi ve evde ne yapacağımı yazılı verdi., Birkaç görüşmede kendimi çok daha iyi hissettim.]
  care: [Çok sabırlı ve şefkatli. Gözüm arkada kalmadı., Gün içinde hep bilgi verdi. Aileden biri gibi oldu.]
  hair: [Gösterdiğim fotoğrafın aynısı oldu., Yüzüme ne yakışacağını benden iyi bildi.]
  events: [Misafirler hâlâ o akşamı konuşuyor., Her ayrıntıyı düşünmüş. Bize sadece eğlenmek kaldı.]
  catering: [Her şey taptazeydi. Tabaklarda hiçbir şey kalmadı., Alerjisi olan misafirimiz için ayrıca hazırlık yaptı.]
  photo-video: [Kamera karşısında hep gerilirim ama çok rahat ettirdi., Kareler harika. Söz verdiğinden erken teslim etti.]
  design: [Ne istediğimi ilk taslakta yakaladı., Düzeltmelere aynı gün döndü. Dosyaları eksiksiz teslim etti.]
  software: [Takvime uydu ve her hafta çalışan bir sürüm gösterdi., Teslimden sonra nasıl kullanacağımızı da öğretti.]
  it-support: [Sorunu anlayacağım dilde anlattı ve aynı gün çözdü., Haftalardır uğraştığım şeyi yarım saatte halletti.]

replies:
  satisfied:
    - Güzel sözleriniz için teşekkür ederim. Ne zaman isterseniz yazın.
    - Ben teşekkür ederim, sizinle çalışmak keyifliydi.
    - Memnun kalmanıza çok sevindim. İyi günler dilerim.
  dissatisfied:
    - Yaşattığım aksaklık için özür dilerim. Yazarsanız telafi etmek isterim.
    - Haklısınız, o hafta fazla iş almıştım. Artık daha dikkatli planlıyorum.
