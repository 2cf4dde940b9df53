import { createUser } from './support/api';
import { createConversation, sendMessages } from './support/chat';
import { confirmDialog, getButton } from './support/controls';
import { expect, test as baseTest } from './support/fixtures';
import { createReview } from './support/jobs';
import { createModerator, createReport, suspendUser } from './support/moderation';
import { createProvider } from './support/providers';

const SUSPENSION_REASON = 'You took a deposit and never came.';

const test = baseTest.extend({
  // One per worker, because granting the role starts a Python process.
  moderator: [async ({}, use) => use(await createModerator()), { scope: 'worker' }],
});

test('hiding a review removes it and recalculates the average', async ({
  openApp,
  location,
  moderator,
}) => {
  const reportedText = 'This man is a crook and an idiot.';
  const provider = await createProvider({ location });
  const customer = await createUser();
  await createReview(customer, provider, { location, stars: 5 });
  await createReview(await createUser(), provider, { location, stars: 5 });
  const review = await createReview(await createUser(), provider, {
    location,
    stars: 1,
    text: reportedText,
  });
  await createReport(provider, 'review', review.id);
  const profilePage = await openApp({ user: customer, path: `/providers/${provider.id}` });
  await expect(profilePage.getByText(reportedText)).toBeVisible();
  await expect(profilePage.getByText('3.7', { exact: true }).first()).toBeVisible();

  const queuePage = await openApp({ user: moderator, path: '/moderation' });
  await queuePage.getByRole('radio', { name: 'Reviews' }).click();
  await queuePage.getByRole('button', { name: reportedText }).click();
  await getButton(queuePage, 'Hide').click();
  await expect(queuePage.getByText('Review hidden')).toBeVisible();
  await expect(queuePage.getByText(reportedText)).toHaveCount(0);

  const updatedPage = await openApp({ user: customer, path: `/providers/${provider.id}` });
  await expect(updatedPage.getByText('5.0', { exact: true }).first()).toBeVisible();
  await expect(updatedPage.getByText('Quick and tidy work.')).toHaveCount(2);
  await expect(updatedPage.getByText(reportedText)).toHaveCount(0);
});

test('a report reaches the queue, and its reporter learns the outcome', async ({
  moderator,
  openApp,
  location,
}) => {
  const provider = await createProvider({ location, displayName: 'Kerem Aslan' });
  const page = await openApp({ user: await createUser(), path: `/providers/${provider.id}` });
  await getButton(page, 'More actions').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('He asked for a deposit.');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thanks, we have your report')).toBeVisible();

  const queuePage = await openApp({ user: moderator, path: '/moderation' });
  await queuePage.getByRole('radio', { name: 'Users' }).click();
  await queuePage.getByRole('button', { name: provider.displayName }).click();
  await expect(queuePage.getByText('He asked for a deposit.')).toBeVisible();
  await getButton(queuePage, 'Dismiss').click();

  await expect(page.getByText('We reviewed your report and found no violation')).toBeVisible();
});

test('unblocking a user in the blocked list opens their chat again', async ({
  openApp,
  customer,
  provider,
}) => {
  const conversation = await createConversation(customer, provider);
  await sendMessages(customer, conversation, ['Hello']);
  await customer.api.put(`/me/blocks/${provider.id}`);
  const page = await openApp({ user: customer, path: '/blocked-users' });

  await getButton(page, 'Unblock · Mehmet Demir').click();
  await confirmDialog(page, 'Unblock');

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.goto(`/chat?conversationId=${conversation.id}`);
  await expect(page.getByRole('textbox')).toBeVisible();
});

test('a suspension shows its reason in the open app of the user', async ({
  openApp,
  location,
  moderator,
}) => {
  const provider = await createProvider({ location, displayName: 'Volkan Şahin' });
  const providerPage = await openApp({ user: provider, path: '/chats' });
  await expect(providerPage.getByRole('tab', { name: 'Chats', selected: true })).toBeVisible();

  const page = await openApp({ user: moderator, path: '/moderation' });
  await page.getByRole('tab', { name: 'Users' }).click();
  await page.getByRole('searchbox').fill(provider.email);
  await page.getByRole('button', { name: provider.displayName }).click();
  await getButton(page, 'Suspend user').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(SUSPENSION_REASON);
  await getButton(page, 'Suspend account').click();

  await expect(providerPage.getByText(SUSPENSION_REASON)).toBeVisible();
  await expect(providerPage.getByText('support@example.com')).toBeVisible();
});

test('reversing a suspension in the history restores the account', async ({
  openApp,
  moderator,
}) => {
  const customer = await createUser();
  await suspendUser(moderator, customer, SUSPENSION_REASON);
  const customerPage = await openApp({ user: customer, path: '/chats' });
  await expect(customerPage.getByText('Your account is suspended')).toBeVisible();

  const page = await openApp({
    user: moderator,
    path: `/moderation/history?subjectId=${customer.id}`,
  });
  await getButton(page, 'Reverse').click();
  await getButton(page, 'Reverse decision').click();

  await expect(page.getByText('Reversed by Deniz Aydın')).toBeVisible();
  await expect(customerPage.getByText('Your account is suspended')).toHaveCount(0);
});
