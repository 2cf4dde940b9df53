import { containsContactDetails } from '../../src/utils/contactDetails';

test.each([
  '0532.123.45.67',
  '0532 123 45 67',
  '532 123 4567',
  '0 (532) 123-45-67',
  '0090 532 123 45 67',
  '+905321234567',
  '0216 345 67 89',
  '0532 12 34 567',
  '+49 151 23456789',
  'Numaram:05321234567, ara',
  'ali@example.com',
  'Bana ALI@Example.com.tr adresinden yaz',
])('"%s" contains contact details', (text) => {
  expect(containsContactDetails(text)).toBe(true);
});

test.each([
  '15.000 TL',
  '12.03.2027 14:30',
  '25.03.2027 14.30',
  '05.03.2027 9.30',
  'No: 12 D: 5',
  '2.500 - 3.000 TL',
  '250.000-300.000',
  '3 oda @ 500 TL',
])('"%s" contains no contact details', (text) => {
  expect(containsContactDetails(text)).toBe(false);
});
