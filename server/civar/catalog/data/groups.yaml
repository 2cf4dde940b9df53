- slug: home
  name: { tr: Ev ve yaşam, en: Home and living }
  artwork: house
- slug: education
  name: { tr: Eğitim ve kişisel gelişim, en: Education and personal development }
  artwork: graduation
- slug: wellness
  name: { tr: 'Sağlık, spor ve güzellik', en: 'Health, sports and beauty' }
  artwork: yoga
- slug: events-design-it
  name: { tr: 'Etkinlik, tasarım ve bilişim', en: 'Events, design and IT' }
  artwork: events
