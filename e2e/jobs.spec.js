import { addCalendarDays, getToday } from '../src/utils/dates';
import { createConversation, sendMessages } from './support/chat';
import { getButton, getField, pickValue } from './support/controls';
import { expect } from './support/fixtures';
import { test } from './support/jobs';
import { REQUEST_ADDRESS, REQUEST_DESCRIPTION } from './support/requests';

test('a customer hires a provider from their chat, and the provider sees the job', async ({
  openApp,
  customer,
  provider,
}) => {
  const page = await openApp({ user: customer, path: `/chat?providerId=${provider.id}` });

  await getButton(page, 'Hire this provider').click();
  await getField(page, 'Agreed price').fill('1.500 TL');
  await getField(page, 'Address').fill('Moda Cad. 5');
  await getButton(page, 'Start the job').dblclick();

  await expect(getButton(page, 'Mark completed')).toBeVisible();
  const { items } = await provider.api.get('/jobs?role=provider');
  expect(items).toMatchObject([{ state: 'active', agreedPriceTry: 1500 }]);
});

test('"Hire again" opens the form once the provider has written since the last direct job', async ({
  openApp,
  customer,
  provider,
}) => {
  const serviceId = provider.profile.services[0].service.id;
  const job = await customer.api.post('/jobs', { providerId: provider.id, serviceId });
  await customer.api.post(`/jobs/${job.id}/complete`);
  const page = await openApp({ user: customer, path: `/jobs/${job.id}` });
  await getButton(page, 'Hire again').click();
  await expect(page.getByText('Message the pro first')).toBeVisible();
  await getButton(page, 'Back').last().click();

  const conversation = await createConversation(customer, provider);
  await sendMessages(customer, conversation, ['Can you come again?']);
  await sendMessages(provider, conversation, ['Yes.']);
  await getButton(page, 'Hire again').click();

  await expect(page.getByRole('radio', { name: /Leak repair/ })).toBeChecked();
});

test("an appointment that the provider sets appears on the customer's open job", async ({
  openApp,
  customer,
  provider,
  job,
}) => {
  const customerPage = await openApp({ user: customer, path: `/jobs/${job.id}` });
  const page = await openApp({ user: provider, path: `/jobs/${job.id}` });

  await getButton(page, 'Set an appointment').click();
  await pickValue(page, /^Date/, addCalendarDays(getToday(), 2));
  await pickValue(page, /^Time/, '14:30');
  await getButton(page, 'Save').click();

  await expect(customerPage.getByText(/, 14:30$/)).toBeVisible();
});

test('the provider loses the address when they cancel the job', async ({
  openApp,
  provider,
  job,
}) => {
  const page = await openApp({ user: provider, path: `/jobs/${job.id}` });
  await expect(page.getByText(REQUEST_ADDRESS)).toBeVisible();

  await page.getByText('Cancel the job').click();
  await getButton(page, 'Schedule conflict').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(page.getByText('You cancelled this job')).toBeVisible();
  await expect(page.getByText(REQUEST_ADDRESS)).toBeHidden();
});

test('a cancelled job is reposted with its description', async ({
  openApp,
  customer,
  provider,
  job,
}) => {
  await provider.api.post(`/jobs/${job.id}/cancel`, { reason: 'My van broke down.' });
  const page = await openApp({ user: customer, path: `/jobs/${job.id}` });
  await expect(page.getByText('My van broke down.')).toBeVisible();

  await getButton(page, 'Post again').click();

  await expect(page.getByText(REQUEST_DESCRIPTION)).toBeVisible();
});
