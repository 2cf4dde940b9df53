import { LEAK_REPAIR } from './catalog';

/** An active job as its customer receives it. */
export function buildJob(overrides) {
  return {
    id: 'job-1',
    role: 'customer',
    state: 'active',
    service: LEAK_REPAIR,
    customer: { id: 'account-1', displayName: 'Ayşe Kaya', avatarUrl: null },
    provider: {
      id: 'provider-1',
      displayName: 'Mehmet Demir',
      avatarUrl: null,
      verified: false,
      ratingAvg: null,
      ratingCount: 0,
    },
    requestId: 'request-1',
    isDirect: false,
    province: 'İstanbul',
    district: 'Kadıköy',
    address: 'Moda Cad. 12',
    initialPriceTry: 1500,
    agreedPriceTry: 1500,
    paidPriceTry: null,
    priceType: null,
    includesMaterials: null,
    durationText: '2 hours',
    quoteMessage: 'I can come tomorrow.',
    appointmentAt: null,
    createdAt: '2026-03-01T09:00:00Z',
    completedAt: null,
    reviewDeadline: null,
    review: null,
    isReviewHidden: false,
    isCounterpartReachable: true,
    cancelledBy: null,
    cancellationReason: null,
    hasPendingPriceChange: false,
    priceChanges: [],
    allowedActions: ['setAppointment', 'complete', 'cancel'],
    ...overrides,
  };
}

export function buildCompletedJob(overrides) {
  return buildJob({
    state: 'completed',
    completedAt: '2099-03-02T09:00:00Z',
    reviewDeadline: '2099-05-01T09:00:00Z',
    allowedActions: ['review', 'setPaidPrice', 'hireAgain'],
    ...overrides,
  });
}
