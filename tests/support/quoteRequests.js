import { addCalendarDays, getToday } from '../../src/utils/dates';
import { KADIKOY } from './fakeAdapters';

const buildText = (text) => ({ tr: text, en: text });

export const LEAK_REPAIR = {
  id: 'service-1',
  name: buildText('Leak repair'),
  artwork: 'droplet',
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
};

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
