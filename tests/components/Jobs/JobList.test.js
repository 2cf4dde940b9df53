import { fireEvent, screen } from '@testing-library/react-native';

import { JobsScreen } from '../../../src/screens/Jobs/JobsScreen';
import { buildJob } from '../../support/jobs';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';

function openJobList(jobs) {
  mockApi.onGet('/jobs').reply(({ params: { state } }) => {
    const items = jobs.filter((job) => !state || job.state === state);
    return [200, { items, nextCursor: null }];
  });
  return renderScreen(JobsScreen);
}

test('a user without jobs gets no filters', async () => {
  await openJobList([]);
  await screen.findByText('No jobs yet');

  expect(screen.queryByRole('radio', { name: 'All' })).toBeNull();
});

test('a filter without matches keeps the filters', async () => {
  await openJobList([buildJob()]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Cancelled' }));
  await screen.findByText('No cancelled jobs');

  expect(screen.getByRole('radio', { name: 'All' })).toBeOnTheScreen();
});
