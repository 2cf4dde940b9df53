import { fireEvent, screen } from '@testing-library/react-native';

import { ReportScreen } from '../../../src/screens/Safety/ReportScreen';
import { buildErrorBody, getRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';

const TARGET = { targetType: 'review', targetId: 'review-1' };

function submitReport(details) {
  fireEvent.press(screen.getByRole('radio', { name: 'Spam or advertising' }));
  fireEvent.changeText(screen.getByPlaceholderText('Tell us briefly what happened'), details);
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('the reviewed provider is offered "I did not do this job"', async () => {
  await renderScreen(ReportScreen, { params: { ...TARGET, isOwnProfile: true } });

  expect(screen.getByRole('radio', { name: 'I did not do this job' })).toBeOnTheScreen();
});

test('another user is not offered "I did not do this job"', async () => {
  await renderScreen(ReportScreen, { params: TARGET });

  expect(screen.queryByRole('radio', { name: 'I did not do this job' })).toBeNull();
});

test('blank details are sent as null', async () => {
  mockApi.onPost('/reports').reply(201, {});
  await renderScreen(ReportScreen, { params: TARGET });

  submitReport('  ');

  await screen.findByText('Thanks, we have your report');
  expect(getRequestBodies('post', '/reports')).toEqual([
    { ...TARGET, reason: 'spam', details: null },
  ]);
});

test('a duplicate report is shown as already received', async () => {
  const error = buildErrorBody({ code: 'already_reported', message: 'Duplicate.' });
  mockApi.onPost('/reports').reply(409, error);
  await renderScreen(ReportScreen, { params: TARGET });

  submitReport('');

  expect(await screen.findByText("You've already reported this")).toBeOnTheScreen();
});

test('a network failure keeps the details', async () => {
  mockApi.onPost('/reports').networkError();
  await renderScreen(ReportScreen, { params: TARGET });

  submitReport('It links to another site.');

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByDisplayValue('It links to another site.')).toBeOnTheScreen();
});
