const APPEARANCES = {
  sent: { tone: 'info', icon: 'clock-outline' },
  viewed: { tone: 'info', icon: 'eye-outline' },
  accepted: { tone: 'success', icon: 'check-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
  declined: { tone: 'neutral', icon: 'close-circle-outline' },
  otherQuoteChosen: { tone: 'neutral', icon: 'account-switch-outline' },
  requestCancelled: { tone: 'neutral', icon: 'cancel' },
  requestExpired: { tone: 'neutral', icon: 'timer-sand-complete' },
};

/** Returns `{ name, tone, icon }`. `name` is a key under `quoteStatus` in the translations. */
export function getQuoteStatus({ state, declineReason, viewedAt }) {
  const name = state === 'sent' && viewedAt ? 'viewed' : (declineReason ?? state);
  return { name, ...APPEARANCES[name] };
}

export function canEditQuote(lead) {
  return lead.quote?.allowedActions.includes('edit') ?? false;
}
