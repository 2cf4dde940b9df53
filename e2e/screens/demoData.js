import { createApiClient, createUser, signIn } from '../support/api';
import { fetchService } from '../support/providers';

export const DEMO_CENTER = { lat: 40.99, lng: 29.03, province: 'İstanbul', district: 'Kadıköy' };

async function signInDemoUser(role) {
  const { items } = await createApiClient().get('/dev/demo-accounts');
  const session = await signIn(items.find((account) => account.role === role).email);
  // The scheduled tasks' notifications would cover the header of whichever screen is open.
  const account = await session.api.patch('/me', { bannersEnabled: false });
  return { ...account, ...session };
}

async function findId(user, path, isMatch = () => true) {
  const item = (await user.api.get(path)).items.find(isMatch);
  if (!item) throw new Error(`The demo data has no item in ${path} for ${isMatch}`);
  return item.id;
}

/** Resolves to the tokens of the users that screens open as, and the ids that their paths name. */
async function fetchDemoData() {
  const customer = await signInDemoUser('customer');
  const provider = await signInDemoUser('provider');
  const moderator = await signInDemoUser('moderator');
  const newProvider = await createUser({ displayName: 'Hasan Yıldız', roles: ['provider'] });
  const service = await fetchService('leak-repair');

  const findRequest = (isMatch) => findId(customer, '/requests', isMatch);
  const findJob = (isMatch) => findId(customer, '/jobs?role=customer', isMatch);
  const findChat = (user, isMatch) => findId(user, '/conversations', isMatch);
  const findCase = (targetType) => findId(moderator, `/moderation/cases?targetType=${targetType}`);
  const { items: conversations } = await customer.api.get('/conversations');

  const ids = {
    service: service.id,
    category: service.categoryId,
    customer: customer.id,
    provider: provider.id,
    hireableProvider: conversations.find(({ activeJobId }) => !activeJobId).providerId,
    portfolioItem: await findId(provider, '/me/portfolio'),
    quotedRequest: await findRequest(({ quoteCount }) => quoteCount > 2),
    unquotedRequest: await findRequest(({ state, quoteCount }) => state === 'open' && !quoteCount),
    expiredRequest: await findRequest(({ state }) => state === 'expired'),
    newLead: await findId(provider, '/leads?status=new'),
    activeJob: await findJob(({ hasPendingPriceChange }) => hasPendingPriceChange),
    unreviewedJob: await findJob(({ allowedActions }) => allowedActions.includes('review')),
    reviewedJob: await findJob(({ review }) => review),
    cancelledJob: await findJob(({ state }) => state === 'cancelled'),
    jobChat: await findChat(customer, ({ activeJobId }) => activeJobId),
    inquiryChat: await findChat(customer, ({ activeJobId }) => !activeJobId),
    reviewCase: await findCase('review'),
    messageCase: await findCase('message'),
  };
  const users = Object.entries({ customer, provider, moderator, newProvider });
  return {
    users: Object.fromEntries(users.map(([name, { id, token }]) => [name, { id, token }])),
    ids,
  };
}

/** The global setup. It signs in for all workers, because concurrent code requests are refused. */
export default async function shareDemoData() {
  process.env.SCREENS_DEMO_DATA = JSON.stringify(await fetchDemoData());
}

export function getDemoUser(name) {
  const user = JSON.parse(process.env.SCREENS_DEMO_DATA).users[name];
  return user && { ...user, api: createApiClient(user.token) };
}

/** Replaces each `:name` in `path` with that id of the demo data. */
export function resolveDemoPath(path) {
  const { ids } = JSON.parse(process.env.SCREENS_DEMO_DATA);
  return path.replace(/:(\w+)/g, (_, name) => ids[name]);
}
