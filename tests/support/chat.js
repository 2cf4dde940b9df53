const PROVIDER = { id: 'provider-1', displayName: 'Mehmet Demir', avatarUrl: null };

export function buildTarget(overrides) {
  return {
    customerId: 'account-1',
    providerId: PROVIDER.id,
    conversationId: 'conversation-1',
    opening: { providerId: PROVIDER.id },
    counterpart: PROVIDER,
    ...overrides,
  };
}

/** Builds a message from the provider that has been read. */
export function buildMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    conversationId: 'conversation-1',
    sequence,
    senderId: PROVIDER.id,
    clientId: `client-${sequence}`,
    text: `Message ${sequence}`,
    photoUrl: null,
    sentAt: '2027-01-10T09:00:00Z',
    readAt: '2027-01-10T09:01:00Z',
    ...overrides,
  };
}

export function buildHistoryPage(items, overrides) {
  return {
    items,
    hasMore: false,
    lastSequence: items.at(-1)?.sequence ?? 0,
    counterpartReadSequence: 0,
    revision: 0,
    ...overrides,
  };
}

/** Builds a conversation as its customer sees it. */
export function buildConversation(overrides) {
  return {
    id: 'conversation-1',
    customerId: 'account-1',
    providerId: PROVIDER.id,
    role: 'customer',
    counterpart: PROVIDER,
    isCounterpartVerified: false,
    request: null,
    lastMessage: buildMessage(1),
    lastMessageAt: '2027-01-10T09:00:00Z',
    unreadCount: 0,
    revision: 0,
    activeJobId: null,
    isCounterpartReachable: true,
    isBlockedByViewer: false,
    remainingMessageCount: null,
    ...overrides,
  };
}
