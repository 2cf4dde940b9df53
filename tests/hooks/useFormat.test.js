import { renderHook } from '@testing-library/react-native';

import { useFormat } from '../../src/hooks/useFormat';
import { i18n } from '../../src/i18n';

// Tuesday, 12:00 in Istanbul.
const NOW = new Date('2027-01-12T09:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

const ROWS = [
  ['formatPrice', [1500], '₺1,500', '₺1.500'],
  ['formatPriceDifference', [-300], '−₺300', '−₺300'],
  ['formatRating', [4.3], '4.3', '4,3'],
  ['formatRating', [5], '5.0', '5,0'],
  ['formatPercent', [0.97], '97%', '%97'],
  ['formatDistance', [0], '<0.1 km', '<0,1 km'],
  ['formatDistance', [1.24], '1.2 km', '1,2 km'],
  ['formatDistance', [12.6], '13 km', '13 km'],
  ['formatDuration', ['Yarım gün'], 'Half a day', 'Yarım gün'],
  ['formatDuration', ['2 hours'], '2 hours', '2 saat'],
  ['formatDuration', ['Öğleden sonra'], 'Öğleden sonra', 'Öğleden sonra'],
  ['formatDate', ['2026-12-30'], '30 Dec 2026', '30 Ara 2026'],
  ['formatLongDate', ['2027-02-11'], '11 February 2027', '11 Şubat 2027'],
  ['formatDateRange', ['2027-01-12', '2027-01-12'], '12 Jan', '12 Oca'],
  ['formatDateRange', ['2027-01-12', '2027-01-14'], '12–14 Jan', '12–14 Oca'],
  ['formatDateRange', ['2027-01-30', '2027-02-02'], '30 Jan – 2 Feb', '30 Oca – 2 Şub'],
  ['formatDateTime', ['2027-01-12T07:00:00Z'], 'Tue 12 Jan, 10:00', '12 Oca Sal, 10:00'],
  ['formatDay', ['2027-01-11T21:30:00Z'], 'Today', 'Bugün'],
  ['formatTimeOrDay', ['2027-01-12T05:20:00Z'], '08:20', '08:20'],
  ['formatTimeOrDay', ['2027-01-11T20:59:00Z'], 'Yesterday', 'Dün'],
  ['formatRelativeTime', ['2027-01-12T09:00:30Z'], 'just now', 'az önce'],
  ['formatRelativeTime', ['2027-01-12T08:56:00Z'], '4 min ago', '4 dk önce'],
  ['formatRelativeTime', ['2027-01-12T06:00:00Z'], '3 h ago', '3 sa önce'],
  ['formatRelativeTime', ['2027-01-11T08:00:00Z'], '1 day ago', '1 gün önce'],
  ['formatRelativeTime', ['2027-01-02T08:00:00Z'], '2 Jan', '2 Oca'],
  ['formatWeekday', [7], 'Sunday', 'Pazar'],
  ['localizeText', [{ en: 'Plumbing', tr: 'Tesisat' }], 'Plumbing', 'Tesisat'],
  ['formatDisplayName', [{ displayName: null }], 'Deleted user', 'Silinmiş kullanıcı'],
].map(([name, parameters, en, tr]) => ({ name, parameters, en, tr }));

describe.each(['en', 'tr'])('in language %s', (language) => {
  test.each(ROWS)(`$name of $parameters is $${language}`, async (row) => {
    await i18n.changeLanguage(language);

    const { result } = renderHook(useFormat);

    expect(result.current[row.name](...row.parameters)).toBe(row[language]);
  });
});
