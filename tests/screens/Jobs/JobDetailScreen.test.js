import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { JobDetailScreen } from '../../../src/screens/Jobs/JobDetailScreen';
import { pressButton } from '../../support/interactions';
import { buildCompletedJob, buildJob } from '../../support/jobs';
import { getRequestBodies, mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';

async function openJob(job) {
  mockApi.onGet('/jobs/job-1').reply(200, job);
  const result = await renderScreen(JobDetailScreen, { params: { jobId: 'job-1' } });
  await screen.findByText('Leak repair');
  return result;
}

test('Call dials the phone that the provider shows', async () => {
  const { adapters } = await openJob(buildJob({ providerPhone: '+905321234567' }));

  await pressButton('Call');

  expect(adapters.systemLinks.dial).toHaveBeenCalledWith('+905321234567');
});

test('a job without a phone has no Call button', async () => {
  await openJob(buildJob());

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('a job with a deleted provider opens without contact buttons', async () => {
  await openJob(
    buildJob({
      state: 'cancelled',
      cancelledBy: 'provider',
      provider: { ...buildJob().provider, displayName: null },
      isCounterpartReachable: false,
      durationText: '',
      quoteMessage: null,
      allowedActions: ['repost'],
    }),
  );

  expect(screen.getByText('Deleted user cancelled this job')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
});

test('completing sends the amount paid', async () => {
  await openJob(buildJob());
  mockApi.onPost('/jobs/job-1/complete').reply(200, buildCompletedJob());

  await pressButton('Mark completed');
  await pressButton('As agreed: ₺1,500');
  await pressButton("Yes, it's done");

  await waitFor(() => expect(screen.queryByText('Is the job done?')).toBeNull());
  expect(getRequestBodies('post', '/jobs/job-1/complete')).toEqual([{ paidPriceTry: 1500 }]);
});

test('completing leads the customer to the review', async () => {
  await openJob(buildJob());
  mockApi.onPost('/jobs/job-1/complete').reply(200, buildCompletedJob());

  await pressButton('Mark completed');
  await pressButton("Yes, it's done");

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Review', params: { jobId: 'job-1' } }),
  );
});

test('completing warns that a pending price change will not count', async () => {
  await openJob(buildJob({ hasPendingPriceChange: true }));

  await pressButton('Mark completed');

  expect(await screen.findByText(/won't count if you complete the job now/)).toBeOnTheScreen();
});

test('a cancellation without a reason sends nothing', async () => {
  await openJob(buildJob());

  fireEvent.press(screen.getByText('Cancel the job'));
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/jobs/job-1/cancel')).toEqual([]);
});

test('a completed job shows its review deadline', async () => {
  await openJob(buildCompletedJob());

  expect(screen.getByText('You can review this job until 1 May 2099.')).toBeOnTheScreen();
});

test('after the review deadline the tracker ends at completion', async () => {
  await openJob(
    buildCompletedJob({ reviewDeadline: '2020-05-01T09:00:00Z', allowedActions: ['hireAgain'] }),
  );

  expect(screen.getByLabelText('Job stage: Completed')).toBeOnTheScreen();
});

test('a job without a price lets its provider propose one', async () => {
  await openJob(
    buildJob({
      role: 'provider',
      initialPriceTry: null,
      agreedPriceTry: null,
      allowedActions: ['requestPriceChange'],
    }),
  );

  expect(screen.getByText('Propose a price')).toBeOnTheScreen();
});

test('an appointment without a time asks for one', async () => {
  await openJob(buildJob());

  await pressButton('Set an appointment');
  await pressButton('Save');

  expect(await screen.findByText('Choose a time.')).toBeOnTheScreen();
});
