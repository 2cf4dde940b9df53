slug: pets
number: 12
group: home
name: { tr: Evcil hayvan, en: Pets }
artwork: pets
synonyms:
  tr: [kedi, köpek, hayvan bakımı]
  en: [pet care, cat, dog]
services:
  - slug: pet-sitting
    number: 113
    name: { tr: Evcil hayvan bakıcısı, en: Pet sitting }
    artwork: cat
    synonyms:
      tr: [kedi bakıcısı, köpek bakıcısı, pet otel, köpek pansiyonu, kedi oteli, tatilde kedi bakımı]
      en: [cat sitter, dog sitter, pet boarding, kennel]
    questions:
      - id: pet_type
        type: choice
        text: { tr: "Hangi hayvana bakılacak?", en: "What kind of pet is it?" }
        options:
          - { id: cat, tr: Kedi, en: Cat }
          - { id: dog, tr: Köpek, en: Dog }
          - { id: both, tr: Kedi ve köpek, en: Cat and dog }
          - { id: other, tr: Kuş veya başka bir hayvan, en: A bird or another animal }
      - id: pet_count
        type: number
        text: { tr: "Kaç hayvan var?", en: "How many pets are there?" }
      - id: care_location
        type: choice
        text: { tr: "Nerede bakılsın?", en: "Where should they be looked after?" }
        options:
          - { id: visits, tr: "Evimde, günlük ziyaretle", en: Daily visits to my home }
          - { id: overnight, tr: "Evimde, yatılı", en: Overnight at my home }
          - { id: boarding, tr: Bakıcının evinde veya otelde, en: "At the sitter's home or a pet hotel" }
      - id: day_count
        type: number
        text: { tr: "Kaç gün bakılacak?", en: "For how many days?" }
      - id: needs_medication
        type: choice
        text: { tr: "İlaç verilmesi gerekiyor mu?", en: "Do they need medication?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }

  - slug: dog-walking
    number: 114
    name: { tr: Köpek gezdirme, en: Dog walking }
    artwork: pets
    synonyms:
      tr: [köpek gezdirici, köpeğimi gezdirecek biri, köpek yürütme, köpek dolaştırma]
      en: [dog walker, puppy walking]
    questions:
      - id: dog_count
        type: number
        text: { tr: "Kaç köpek var?", en: "How many dogs are there?" }
      - id: dog_size
        type: choice
        text: { tr: "Köpeğin ne büyüklükte?", en: "How big is your dog?" }
        options:
          - { id: small, tr: Küçük (10 kg altı), en: Small (under 10 kg) }
          - { id: medium, tr: Orta (10–25 kg), en: Medium (10–25 kg) }
          - { id: large, tr: Büyük (25 kg üzeri), en: Large (over 25 kg) }
      - id: walk_frequency
        type: choice
        text: { tr: "Ne sıklıkla gezdirilsin?", en: "How often should they be walked?" }
        options:
          - { id: once, tr: Tek seferlik, en: Just once }
          - { id: several_weekly, tr: Haftada birkaç gün, en: A few days a week }
          - { id: daily, tr: Günde bir, en: Once a day }
          - { id: twice_daily, tr: Günde iki, en: Twice a day }
      - id: walk_duration
        type: choice
        text: { tr: "Gezinti ne kadar sürsün?", en: "How long should each walk be?" }
        options:
          - { id: half_hour, tr: 30 dakika, en: 30 minutes }
          - { id: one_hour, tr: 1 saat, en: 1 hour }
          - { id: longer, tr: 1 saatten uzun, en: Over an hour }

  - slug: pet-grooming
    number: 115
    name: { tr: Pet kuaförü, en: Pet grooming }
    artwork: scissors
    synonyms:
      tr: [köpek tıraşı, kedi tıraşı, köpek kuaförü, kedi kuaförü, köpek yıkama, kedi tırnak kesimi]
      en: [dog groomer, cat groomer, dog wash, claw trimming]
    questions:
      - id: animal
        type: choice
        text: { tr: "Hangi hayvan için?", en: "What kind of pet is it?" }
        options:
          - { id: cat, tr: Kedi, en: Cat }
          - { id: small_dog, tr: Küçük ırk köpek, en: Small dog }
          - { id: medium_dog, tr: Orta ırk köpek, en: Medium dog }
          - { id: large_dog, tr: Büyük ırk köpek, en: Large dog }
      - id: grooming_job
        type: choice
        text: { tr: "Ne yapılsın?", en: "What should be done?" }
        options:
          - { id: full, tr: Tıraş ve banyo, en: Haircut and bath }
          - { id: haircut, tr: Sadece tıraş, en: Haircut only }
          - { id: bath, tr: Banyo ve tarama, en: Bath and brush }
          - { id: claws, tr: Tırnak ve kulak bakımı, en: Claws and ears }
      - id: has_matted_fur
        type: choice
        text: { tr: "Tüylerinde keçeleşme var mı?", en: "Is the coat matted?" }
        options:
          - { id: "yes", tr: Evet, en: "Yes" }
          - { id: "no", tr: Hayır, en: "No" }
      - id: grooming_location
        type: choice
        text: { tr: "Nerede yapılsın?", en: "Where should it be done?" }
        options:
          - { id: home, tr: Evimde, en: At my home }
          - { id: salon, tr: Salonda, en: At the salon }

  - slug: dog-training
    number: 116
    name: { tr: Köpek eğitimi, en: Dog training }
    artwork: medal
    synonyms:
      tr: [köpek eğitmeni, köpek tuvalet eğitimi, itaat eğitimi, köpeğim havlıyor, tasma çekiyor]
      en: [dog trainer, puppy training, obedience training, barking]
    questions:
      - id: training_goal
        type: choice
        text: { tr: "Hangi konuda eğitim istiyorsun?", en: "What should the training cover?" }
        options:
          - { id: house_training, tr: Tuvalet, en: House training }
          - { id: obedience, tr: Temel itaat, en: Basic obedience }
          - { id: leash, tr: Tasmayla yürüme, en: Leash walking }
          - { id: anxiety, tr: Havlama veya yalnız kalma, en: Barking or being left alone }
          - { id: aggression, tr: Saldırganlık, en: Aggression }
      - id: dog_age
        type: choice
        text: { tr: "Köpeğin kaç yaşında?", en: "How old is your dog?" }
        options:
          - { id: puppy, tr: 6 aydan küçük, en: Under 6 months }
          - { id: young, tr: 6–12 aylık, en: 6–12 months }
          - { id: adult, tr: 1–7 yaşında, en: 1–7 years }
          - { id: senior, tr: 7 yaşından büyük, en: Over 7 years }
      - id: training_location
        type: choice
        text: { tr: "Eğitim nerede olsun?", en: "Where should the training take place?" }
        options:
          - { id: home, tr: Evimde veya yakınında, en: At or near my home }
          - { id: center, tr: Eğitim merkezinde, en: At a training center }
          - { id: boarding, tr: "Merkezde, yatılı", en: Boarding at a center }
      - id: breed
        type: text
        text: { tr: "Irkı ne?", en: "What breed is your dog?" }
