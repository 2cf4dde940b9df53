import { getButton, getField } from './support/controls';
import { expect } from './support/fixtures';
import { createReview, markCompleted, submitReview, test } from './support/jobs';
import { fetchService } from './support/providers';
import { advanceToReview } from './support/wizard';

async function sendRequest(page) {
  await advanceToReview(page);
  await getButton(page, 'Send request').click();
  await page.getByText('Waiting for quotes').waitFor();
}

async function sendQuote(page) {
  await getButton(page, 'Send quote').click();
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('1,450');
  await getButton(page, 'Half a day').click();
  await getButton(page, 'Send quote').click();
  await page.getByRole('radio', { name: 'Quoted · 1' }).waitFor();
}

test('an active job cannot be reviewed', async ({ openApp, customer, job }) => {
  const page = await openApp({ user: customer, path: `/jobs/${job.id}/review` });

  await expect(page.getByText('You can review a job only after it is completed.')).toBeVisible();
  await expect(getButton(page, 'Submit review')).toBeHidden();
});

test('a 4-star review of a completed job updates the rating', async ({
  openApp,
  customer,
  provider,
  job,
}) => {
  const page = await openApp({ user: customer, path: `/jobs/${job.id}` });

  await markCompleted(page);
  await submitReview(page, { stars: 4 });

  await expect(page.getByRole('img', { name: /4\.0.*1 review/ })).toBeVisible();
  const profile = await customer.api.get(`/providers/${provider.id}`);
  expect(profile).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('a request is quoted, accepted, completed and reviewed on the profile by two users', async ({
  openApp,
  customer,
  provider,
  location: { lat, lng },
}) => {
  const service = await fetchService('leak-repair');
  const { items: places } = await customer.api.get(`/geo/reverse?lat=${lat}&lng=${lng}`);
  const page = await openApp({
    user: customer,
    path: `/request-wizard?serviceId=${service.id}`,
    searchCenter: { ...places[0], lat, lng },
  });
  await sendRequest(page);
  const providerPage = await openApp({ user: provider, path: '/leads' });
  await sendQuote(providerPage);

  await page.getByRole('button', { name: /^Leak repair/ }).click();
  await getButton(page, 'Accept').click();
  await getButton(page, 'Accept quote').click();
  await getButton(page, 'Mark completed').waitFor();

  await providerPage.getByRole('tab', { name: 'Jobs' }).click();
  await providerPage
    .getByRole('button', { name: /Leak repair.*Active.*Ayşe Kaya/ })
    .last()
    .click();
  await markCompleted(providerPage);

  await getButton(page, 'Write a review').click();
  await submitReview(page, { stars: 5, text: 'Found the leak in minutes.' });
  await expect(providerPage.getByText('Found the leak in minutes.')).toBeVisible();

  await page.goto(`/providers/${provider.id}`);
  await expect(page.getByText('Found the leak in minutes.')).toBeVisible();
  await expect(page.getByText('Verified job')).toBeVisible();
  await expect(page.getByRole('img', { name: '5-star: 1 review' })).toBeVisible();
});

test('a provider replies once, and the reply is shown under the review', async ({
  openApp,
  customer,
  provider,
  location,
}) => {
  await createReview(customer, provider, { location });
  const page = await openApp({ user: provider, path: `/providers/${provider.id}/reviews` });

  await getButton(page, 'Reply').click();
  await getField(page, 'Your reply').fill('Thank you, Ayşe.');
  await getButton(page, 'Post the reply').click();

  await expect(page.getByText("The pro's reply")).toBeVisible();
  await expect(page.getByText('Thank you, Ayşe.')).toBeVisible();
  await expect(getButton(page, 'Reply')).toBeHidden();
});

test('a provider can report a review as "I did not do this job"', async ({
  openApp,
  customer,
  provider,
  location,
}) => {
  await createReview(customer, provider, { location });
  const page = await openApp({ user: provider, path: `/providers/${provider.id}/reviews` });

  await getButton(page, 'Review options').click();
  await page.getByText('Report the review').click();

  await expect(page.getByRole('radio', { name: /I did not do this job/ })).toBeVisible();
});
