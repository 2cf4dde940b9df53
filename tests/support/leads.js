import { LEAK_REPAIR } from './catalog';

export function buildQuote(overrides) {
  return {
    id: 'quote-1',
    requestId: 'request-1',
    priceTry: 1500,
    priceType: null,
    includesMaterials: null,
    durationText: '2 hours',
    message: 'I can come tomorrow.',
    state: 'sent',
    declineReason: null,
    version: 1,
    viewedAt: null,
    createdAt: '2027-03-10T09:00:00Z',
    allowedActions: ['edit', 'withdraw'],
    ...overrides,
  };
}

export function buildLead(overrides) {
  return {
    id: 'request-1',
    service: LEAK_REPAIR,
    state: 'open',
    status: 'new',
    description: 'The pipe under the sink leaks.',
    answerDetails: [],
    photoUrls: [],
    province: 'İstanbul',
    district: 'Kadıköy',
    distanceKm: 3,
    dateFrom: '2027-03-12',
    dateTo: '2027-03-14',
    budgetTry: null,
    isUrgent: false,
    isInvited: false,
    quoteCount: 0,
    createdAt: '2027-03-10T08:00:00Z',
    customer: { id: 'customer-1', displayName: 'Ayşe K.', avatarUrl: null },
    quote: null,
    jobId: null,
    lastQuoteMessage: null,
    allowedActions: ['quote', 'ask', 'dismiss'],
    ...overrides,
  };
}

export function buildQuotedLead(quoteOverrides) {
  return buildLead({
    status: 'quoted',
    quote: buildQuote(quoteOverrides),
    allowedActions: ['ask'],
  });
}
