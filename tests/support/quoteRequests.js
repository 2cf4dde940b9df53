import { addCalendarDays, getToday } from '../../src/utils/dates';
import { LEAK_REPAIR } from './catalog';
import { KADIKOY } from './fakeAdapters';

export const DESCRIPTION = 'The pipe under the sink leaks.';

/** Form values that pass every step. */
export function buildFormValues(overrides) {
  return {
    clientId: 'client-1',
    serviceId: LEAK_REPAIR.id,
    providerId: null,
    answers: { room: 'kitchen' },
    description: DESCRIPTION,
    photoUrls: [],
    location: { ...KADIKOY, address: '' },
    dates: { isUrgent: false, dateFrom: getToday(), dateTo: addCalendarDays(getToday(), 7) },
    budgetTry: '',
    ...overrides,
  };
}

/** The request that the server stores for `buildFormValues()`. */
export function buildQuoteRequest(overrides) {
  const { answers, dates, location } = buildFormValues();
  return {
    id: 'request-1',
    serviceId: LEAK_REPAIR.id,
    service: LEAK_REPAIR,
    state: 'open',
    answers,
    answerDetails: [],
    description: DESCRIPTION,
    photoUrls: [],
    ...location,
    ...dates,
    budgetTry: null,
    quoteCount: 0,
    expiresAt: addCalendarDays(getToday(), 30),
    emergency: 'water',
    invitedProvider: null,
    jobId: null,
    followUp: null,
    allowedActions: ['edit', 'accept', 'cancel'],
    ...overrides,
  };
}
