import { matchServiceNames } from '../../src/utils/matchServiceNames';

const catalog = {
  categories: [{ id: 'plumbing', name: { tr: 'Tesisat', en: 'Plumbing' } }],
  services: [
    { id: 'leak', categoryId: 'plumbing', name: { tr: 'Su kaçağı tamiri', en: 'Leak repair' } },
    { id: 'drain', categoryId: 'plumbing', name: { tr: 'Tıkanıklık açma', en: 'Blocked drain' } },
  ],
};

test.each([
  ['su kacagi', ['leak']],
  ['TIKANIKLIK', ['drain']],
  ['TESİSAT', ['leak', 'drain']],
  ['repair  plumbing', ['leak']],
  ['leak drain', []],
])('%p matches %p', (searchText, expectedIds) => {
  expect(matchServiceNames(catalog, searchText).map(({ id }) => id)).toEqual(expectedIds);
});
