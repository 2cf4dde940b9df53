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

test('completing sends the amount paid and leads to the review', async () => {
  await openJob(buildJob());
  mockApi.onPost('/jobs/job-1/complete').reply(200, buildCompletedJob());

  await pressButton('Mark completed');
  await pressButton('As agreed: ₺1,500');
  await pressButton("Yes, it's done");

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Review', params: { jobId: 'job-1' } }),
  );
  expect(getRequestBodies('post', '/jobs/job-1/complete')).toEqual([{ paidPriceTry: 1500 }]);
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
