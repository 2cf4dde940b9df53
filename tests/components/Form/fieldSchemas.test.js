import { z } from 'zod';

import {
  buildChoiceSchema,
  buildListSchema,
  buildNumberSchema,
  buildPriceSchema,
  buildTextSchema,
} from '../../../src/components/Form';
import { i18n } from '../../../src/i18n';

const getMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('buildTextSchema', () => {
  const schema = buildTextSchema({ minLength: 20, maxLength: 30 });

  test.each([
    ['20 spaces', ' '.repeat(20)],
    ['10 emoji', '😀'.repeat(10)],
  ])('%s are too short', (_, text) => {
    expect(getMessage(schema, text)).toBe('Write at least 20 characters.');
  });

  test('30 emoji between spaces are accepted and trimmed', () => {
    expect(schema.parse(` ${'😀'.repeat(30)} `)).toBe('😀'.repeat(30));
  });

  test('31 characters are too long', () => {
    expect(getMessage(schema, 'a'.repeat(31))).toBe('Use at most 30 characters.');
  });

  test('blank optional text becomes null', () => {
    expect(buildTextSchema({ minLength: 1 }, { isOptional: true }).parse('  ')).toBeNull();
  });
});

describe('buildPriceSchema', () => {
  const schema = buildPriceSchema({ minimum: 1, maximum: 10_000_000 });

  test.each(['1.500 TL', 1500])('%p becomes 1500', (input) => {
    expect(schema.parse(input)).toBe(1500);
  });

  test.each([
    ['', 'Fill in this field.'],
    ['0', 'The amount must be at least ₺1.'],
    ['2,4', 'Write whole lira without kuruş, like 1,500.'],
    ['10000001', 'The amount can be at most ₺10,000,000.'],
  ])('"%s" gives "%s"', (text, expectedMessage) => {
    expect(getMessage(schema, text)).toBe(expectedMessage);
  });

  test('the message is in the language at the time of validation', async () => {
    await i18n.changeLanguage('tr');

    expect(getMessage(schema, '10000001')).toBe('Tutar en fazla ₺10.000.000 olabilir.');
  });

  test('a required price that is absent from the values is refused', () => {
    expect(getMessage(z.object({ priceTry: schema }), {})).toBe('Fill in this field.');
  });
});

describe('buildNumberSchema', () => {
  test('"2,5" becomes 2.5', () => {
    expect(buildNumberSchema().parse('2,5')).toBe(2.5);
  });

  test('"2,5" is refused for an integer', () => {
    expect(getMessage(buildNumberSchema({}, { isInteger: true }), '2,5')).toBe(
      'Write a whole number.',
    );
  });

  test('a number above the maximum is refused', () => {
    expect(getMessage(buildNumberSchema({ maximum: 100 }), '101')).toBe('Can be at most 100.');
  });
});

describe('buildChoiceSchema', () => {
  test('false is a valid choice', () => {
    expect(buildChoiceSchema().parse(false)).toBe(false);
  });

  test('a required choice that is absent from the values is refused', () => {
    const schema = z.object({ room: buildChoiceSchema() });

    expect(getMessage(schema, {})).toBe('form:errors.choiceRequired');
  });
});

test('a list longer than maxItems is refused', () => {
  expect(getMessage(buildListSchema({ maxItems: 1 }), ['a', 'b'])).toBe('You can add at most 1.');
});
