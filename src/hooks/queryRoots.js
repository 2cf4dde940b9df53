/** The first element of every query key. A mutation lists the ones it changes in `meta.invalidates`. */
export const queryRoots = Object.freeze({
  blocks: 'blocks',
  catalog: 'catalog',
  conversations: 'conversations',
  favorites: 'favorites',
  jobs: 'jobs',
  leads: 'leads',
  me: 'me',
  moderation: 'moderation',
  notifications: 'notifications',
  portfolio: 'portfolio',
  priceGuide: 'priceGuide',
  providerProfile: 'providerProfile',
  providers: 'providers',
  quoteRequests: 'quoteRequests',
  quotes: 'quotes',
  reviews: 'reviews',
});
