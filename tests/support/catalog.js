import { mockApi } from './mockApi';

const buildText = (text) => ({ tr: text, en: text });

function buildEntry(slug, name, fields) {
  return { id: slug, slug, name: buildText(name), artwork: 'plumbing', ...fields };
}

const HOME_GROUP = buildEntry('home', 'Home and living', { parentId: null, sortOrder: 0 });
const CLEANING = buildEntry('cleaning', 'Cleaning', { parentId: 'home', sortOrder: 1 });
const PLUMBING = buildEntry('plumbing', 'Plumbing', { parentId: 'home', sortOrder: 2 });
const HOME_CLEANING = buildEntry('home-cleaning', 'Home cleaning', { categoryId: 'cleaning' });

export const BLOCKED_DRAIN = buildEntry('blocked-drain', 'Blocked drain', {
  categoryId: 'plumbing',
});

export const LEAK_REPAIR = buildEntry('leak-repair', 'Leak repair', {
  categoryId: 'plumbing',
  emergency: 'water',
  questions: [
    {
      id: 'room',
      type: 'choice',
      text: buildText('Where is the leak?'),
      options: [
        { id: 'kitchen', text: buildText('Kitchen') },
        { id: 'not_sure', text: buildText('Not sure') },
      ],
      unit: null,
    },
    { id: 'count', type: 'number', text: buildText('How many?'), options: [], unit: null },
    { id: 'area', type: 'number', text: buildText('Wet area'), options: [], unit: buildText('m²') },
  ],
});

/** Serves a small catalog whose ids are its slugs. A search matches English names. */
export function mockCatalog() {
  const services = [HOME_CLEANING, LEAK_REPAIR, BLOCKED_DRAIN];
  mockApi.onGet('/categories').reply(200, { items: [HOME_GROUP, CLEANING, PLUMBING] });
  mockApi.onGet('/services').reply(({ params: { q = '' } }) => {
    const items = services.filter(({ name }) => name.en.toLowerCase().includes(q));
    return [200, { items }];
  });
}
