slug: fitness
number: 18
group: wellness
name: { tr: Spor, en: Fitness }
artwork: fitness
synonyms:
  tr: [spor hocası, antrenör, spor dersi, egzersiz]
  en: [sports coach, trainer, exercise, workout]
services:
  - slug: personal-training
    number: 155
    name: { tr: Kişisel antrenör, en: Personal training }
    artwork: biceps
    synonyms:
      tr: [personal trainer, pt, fitness hocası, özel spor hocası, evde spor, vücut geliştirme]
      en: [personal trainer, fitness coach, gym trainer, strength training]
    questions:
      - id: goal
        type: choice
        text: { tr: "Hedefin ne?", en: "What is your goal?" }
        options:
          - { id: get_in_shape, tr: Forma girmek, en: Get in shape }
          - { id: build_strength, tr: Kas ve güç kazanmak, en: Build strength }
          - { id: improve_stamina, tr: Kondisyon, en: Improve stamina }
          - { id: improve_flexibility, tr: Esneklik, en: Improve flexibility }
          - { id: competition, tr: Sınav veya yarış hazırlığı, en: Train for a test or race }
      - &skill_level
        id: skill_level
        type: choice
        text: { tr: "Şu anki seviye nedir?", en: "What is the current level?" }
        options:
          - { id: complete_beginner, tr: Sıfırdan başlangıç, en: Complete beginner }
          - { id: basic, tr: Temel, en: Basic }
          - { id: intermediate, tr: Orta, en: Intermediate }
          - { id: advanced, tr: İleri, en: Advanced }
      - &training_location
        id: training_location
        type: choice
        text: { tr: "Nerede çalışmak istersin?", en: "Where do you want to train?" }
        options:
          - { id: customer_address, tr: Evde veya iş yerinde, en: At home or work }
          - { id: provider_address, tr: Salonda veya stüdyoda, en: At a gym or studio }
          - { id: outdoors, tr: Açık havada, en: Outdoors }
          - { id: online, tr: Online, en: Online }
      - &weekly_frequency
        id: weekly_frequency
        type: choice
        text: { tr: "Haftada kaç gün düşünüyorsun?", en: "How many days a week?" }
        options:
          - { id: one_day, tr: "1 gün", en: "1 day" }
          - { id: two_days, tr: "2 gün", en: "2 days" }
          - { id: three_days, tr: "3 gün", en: "3 days" }
          - { id: four_or_more_days, tr: "4 gün veya daha fazla", en: "4 days or more" }
          - { id: once, tr: Tek seferlik, en: Just once }
      - &trainer_preference
        id: trainer_preference
        type: choice
        text: { tr: "Eğitmen tercihin var mı?", en: "Do you have a trainer preference?" }
        options:
          - { id: female, tr: Kadın, en: Female }
          - { id: male, tr: Erkek, en: Male }
          - { id: no_preference, tr: Fark etmez, en: No preference }

  - slug: pilates
    number: 156
    name: { tr: Pilates dersi, en: Pilates classes }
    artwork: yoga
    synonyms:
      tr: [pilates hocası, reformer, aletli pilates, mat pilates]
      en: [pilates instructor, reformer pilates]
    questions:
      - id: pilates_type
        type: choice
        text: { tr: "Hangi tür pilates?", en: "Which kind of Pilates?" }
        options:
          - { id: mat, tr: Mat, en: Mat }
          - { id: reformer, tr: Aletli (reformer), en: Reformer }
          - { id: both, tr: İkisi de, en: Both }
      - &class_size
        id: class_size
        type: choice
        text: { tr: "Ders kaç kişilik olsun?", en: "What class size do you want?" }
        options:
          - { id: one_to_one, tr: Bire bir, en: One-to-one }
          - { id: two_people, tr: İki kişi, en: Two people }
          - { id: small_group, tr: Küçük grup, en: Small group }
          - { id: workplace_group, tr: İş yeri grubu, en: Workplace group }
      - *skill_level
      - *training_location
      - *weekly_frequency

  - slug: yoga
    number: 157
    name: { tr: Yoga dersi, en: Yoga classes }
    artwork: yoga
    synonyms:
      tr: [yoga eğitmeni, yoga hocası, meditasyon, ofis yogası]
      en: [yoga teacher, meditation, office yoga]
    questions:
      - id: yoga_style
        type: choice
        text: { tr: "Hangi tarzı istersin?", en: "Which style do you prefer?" }
        options:
          - { id: hatha, tr: Hatha, en: Hatha }
          - { id: vinyasa, tr: Vinyasa, en: Vinyasa }
          - { id: yin, tr: Yin, en: Yin }
          - { id: breathing_and_meditation, tr: Nefes ve meditasyon, en: Breathing and meditation }
      - *class_size
      - *skill_level
      - *training_location
      - *weekly_frequency

  - slug: swimming-lessons
    number: 158
    name: { tr: Yüzme dersi, en: Swimming lessons }
    artwork: swimming
    synonyms:
      tr: [yüzme hocası, yüzme kursu, yüzme antrenörü, yüzme öğrenmek]
      en: [swimming coach, swim instructor, learn to swim]
    questions:
      - &learner
        id: learner
        type: choice
        text: { tr: "Dersi kim alacak?", en: "Who will take the lessons?" }
        options:
          - { id: child, tr: Çocuk, en: A child }
          - { id: teenager, tr: Genç, en: A teenager }
          - { id: adult, tr: Yetişkin, en: An adult }
          - { id: small_group, tr: Küçük bir grup, en: A small group }
      - *skill_level
      - id: pool
        type: choice
        text: { tr: "Havuzu kim ayarlasın?", en: "Who arranges the pool?" }
        options:
          - { id: customer, tr: Kullanabileceğim bir havuz var, en: I have access to one }
          - { id: provider, tr: Eğitmen ayarlasın, en: The coach }
      - *weekly_frequency
      - *trainer_preference

  - slug: tennis-lessons
    number: 159
    name: { tr: Tenis dersi, en: Tennis lessons }
    artwork: tennis
    synonyms:
      tr: [tenis hocası, tenis kursu, tenis antrenörü]
      en: [tennis coach, learn tennis]
    questions:
      - *learner
      - *skill_level
      - id: court
        type: choice
        text: { tr: "Kortu kim ayarlasın?", en: "Who arranges the court?" }
        options:
          - { id: customer, tr: Kullanabileceğim bir kort var, en: I have access to one }
          - { id: provider, tr: Eğitmen ayarlasın, en: The coach }
      - *weekly_frequency

  - slug: martial-arts-lessons
    number: 160
    name: { tr: Boks ve dövüş sporları, en: Boxing and martial arts }
    artwork: boxing
    synonyms:
      tr: [boks dersi, kick boks, muay thai, tekvando, karate, savunma sporu]
      en: [boxing coach, kickboxing, self-defense, taekwondo]
    questions:
      - id: discipline
        type: choice
        text: { tr: "Hangi branş?", en: "Which discipline?" }
        options:
          - { id: boxing, tr: Boks, en: Boxing }
          - { id: kickboxing, tr: Kick boks, en: Kickboxing }
          - { id: muay_thai, tr: Muay Thai, en: Muay Thai }
          - { id: taekwondo_or_karate, tr: Tekvando veya karate, en: Taekwondo or karate }
          - { id: self_defense, tr: Öz savunma, en: Self-defense }
      - *learner
      - *skill_level
      - *training_location
      - *weekly_frequency

  - slug: dance-lessons
    number: 161
    name: { tr: Dans dersi, en: Dance lessons }
    artwork: shoe
    synonyms:
      tr: [dans hocası, düğün dansı, ilk dans, zeybek, tango, salsa, zumba]
      en: [dance teacher, wedding dance, first dance]
    questions:
      - id: dance_style
        type: choice
        text: { tr: "Hangi dans?", en: "Which dance?" }
        options:
          - { id: wedding_dance, tr: Düğün dansı, en: Wedding dance }
          - { id: salsa_or_bachata, tr: Salsa veya bachata, en: Salsa or bachata }
          - { id: tango, tr: Tango, en: Tango }
          - { id: folk_dance, tr: Halk oyunları, en: Folk dance }
          - { id: hip_hop_or_modern, tr: Hip hop veya modern, en: Hip-hop or modern }
          - { id: zumba, tr: Zumba, en: Zumba }
      - *class_size
      - *training_location
      - id: session_count
        type: number
        text: { tr: "Kaç seans için fiyat istiyorsun?", en: "How many sessions should the quote cover?" }
