import { parseDecimal, parsePrice } from '../../src/utils/parseNumbers';

describe('parsePrice', () => {
  test.each([
    '1500',
    '1.500',
    '1.500 TL',
    '1500tl',
    '₺1.500',
    '1 500',
    '1.500,00',
    '1,500',
    '1,500.00',
    ' 1500 lira ',
  ])('parses "%s" as 1500', (text) => {
    expect(parsePrice(text)).toEqual({ value: 1500 });
  });

  test('parses several groups of thousands', () => {
    expect(parsePrice('1.250.000')).toEqual({ value: 1250000 });
  });

  test.each([
    ['2,4', 'priceFractional'],
    ['1.5', 'priceFractional'],
    ['1.500,50', 'priceFractional'],
    ['-5', 'priceNegative'],
    ['1e3', 'priceInvalid'],
    ['15.00.000', 'priceInvalid'],
    ['1.500.00', 'priceInvalid'],
    ['1000-1500', 'priceInvalid'],
    ['TL', 'priceInvalid'],
  ])('refuses "%s" with %s', (text, errorCode) => {
    expect(parsePrice(text)).toEqual({ errorCode });
  });
});

describe('parseDecimal', () => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 120 ', 120],
    ['0,125', 0.125],
  ])('parses "%s" as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  test.each([
    ['1.500', 'numberGrouped'],
    ['1e3', 'numberInvalid'],
    ['iki', 'numberInvalid'],
  ])('refuses "%s" with %s', (text, errorCode) => {
    expect(parseDecimal(text)).toEqual({ errorCode });
  });
});
