import { fireEvent, screen } from '@testing-library/react-native';

import { ReviewScreen } from '../../../src/screens/Reviews/ReviewScreen';
import { buildCompletedJob } from '../../support/jobs';
import { getRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';

function openReview(job) {
  mockApi.onGet('/jobs/job-1').reply(200, job);
  return renderScreen(ReviewScreen, { params: { jobId: 'job-1' } });
}

test('a review without stars sends nothing', async () => {
  await openReview(buildCompletedJob());

  fireEvent.press(await screen.findByRole('button', { name: 'Submit review' }));

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/reviews')).toEqual([]);
});

test('a network failure keeps the text and offers a retry', async () => {
  await openReview(buildCompletedJob());
  mockApi.onPost('/reviews').networkError();

  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText(/Your review/), 'Tidy work.');
  fireEvent.press(screen.getByRole('button', { name: 'Submit review' }));

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tidy work.')).toBeOnTheScreen();
});

test('after the deadline the screen gives the reason instead of the form', async () => {
  await openReview(
    buildCompletedJob({ reviewDeadline: '2020-05-01T09:00:00Z', allowedActions: ['hireAgain'] }),
  );

  expect(await screen.findByText('The 60 days for a review have passed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit review' })).toBeNull();
});
