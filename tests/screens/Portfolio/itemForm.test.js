import '../../../src/i18n';

import { itemSchema, toFormValues } from '../../../src/screens/Portfolio/itemForm';

const certification = toFormValues({
  title: 'Ustalık belgesi',
  isCertification: true,
  documentUrl: '/photos/document',
});

test('a certification sends its document apart from its public photos', () => {
  expect(itemSchema.parse(certification)).toMatchObject({
    documentUrl: '/photos/document',
    photoUrls: [],
  });
});

test.each([
  ['missing', []],
  ['still uploading', ['file:///document.jpg']],
])('a certification whose document is %s is refused', (_name, documentUrls) => {
  const { error } = itemSchema.safeParse({ ...certification, documentUrls });

  expect(error.issues.map((issue) => issue.path)).toEqual([['documentUrls']]);
});

test('turning the certification flag off drops the document', () => {
  const values = { ...certification, isCertification: false, documentUrls: ['file:///a.jpg'] };

  expect(itemSchema.parse(values).documentUrl).toBeNull();
});
