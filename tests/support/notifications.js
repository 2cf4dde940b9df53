export function buildNotification(overrides) {
  return {
    id: 'notification-1',
    type: 'quoteReceived',
    role: 'customer',
    targetId: 'request-1',
    title: { tr: 'Mehmet Demir teklif gönderdi', en: 'Mehmet Demir sent a quote' },
    actor: null,
    service: null,
    createdAt: '2027-01-10T09:00:00Z',
    isRead: false,
    ...overrides,
  };
}
