import {
  buildEditValues,
  buildRepostValues,
  buildRequestContent,
} from '../../../src/screens/RequestWizard/formValues';
import {
  buildStepSchema,
  findIncompleteStep,
} from '../../../src/screens/RequestWizard/wizardSteps';
import { addCalendarDays, getToday } from '../../../src/utils/dates';
import { LEAK_REPAIR } from '../../support/catalog';
import { buildFormValues, buildQuoteRequest } from '../../support/quoteRequests';

const { questions } = LEAK_REPAIR;
const getDate = (dayCount) => addCalendarDays(getToday(), dayCount);
const buildDates = (from, to) => ({
  isUrgent: false,
  dateFrom: getDate(from),
  dateTo: getDate(to),
});

function parseContent(overrides) {
  return buildRequestContent(
    buildStepSchema('review', questions).parse(buildFormValues(overrides)),
  );
}

test.each([
  ['complete values', {}, undefined],
  ['an unanswered choice', { answers: {} }, 'questions'],
  ['a fractional count', { answers: { room: 'kitchen', count: '2,5' } }, 'questions'],
  ['a description of 20 spaces', { description: ' '.repeat(20) }, 'description'],
  ['a description of 10 emoji', { description: '💧'.repeat(10) }, 'description'],
  ['a photo that is still uploading', { photoUrls: ['file:///photo.jpg'] }, 'description'],
  ['a start date in the past', { dates: buildDates(-1, 3) }, 'schedule'],
  ['an end date before the start', { dates: buildDates(3, 2) }, 'schedule'],
  ['a budget of 1.5', { budgetTry: '1.5' }, 'budget'],
])('the first incomplete step for %s', (_name, overrides, expectedStep) => {
  const values = buildFormValues(overrides);

  expect(findIncompleteStep({ values, errors: {}, questions })).toBe(expectedStep);
});

test('a decimal answer typed with a comma is sent as a number', () => {
  const { answers } = parseContent({ answers: { room: 'kitchen', area: '2,5' } });

  expect(answers.area).toBe(2.5);
});

test('a blank answer is left out', () => {
  const { answers } = parseContent({ answers: { room: 'not_sure', count: '' } });

  expect(answers).toEqual({ room: 'not_sure' });
});

test.each(['1.500', '1.500 TL', '₺1.500', 1500])('the budget %p is sent as 1500', (budgetTry) => {
  expect(parseContent({ budgetTry }).budgetTry).toBe(1500);
});

test('an urgent request is for today, whatever dates were chosen before', () => {
  const content = parseContent({ dates: { ...buildDates(-5, -2), isUrgent: true } });

  expect(content).toMatchObject({ isUrgent: true, dateFrom: getToday(), dateTo: getToday() });
});

test('editing keeps the part of the date range that has not passed', () => {
  expect(buildEditValues(buildQuoteRequest(buildDates(-2, 4))).dates).toEqual(buildDates(0, 4));
});

test('a repost drops past dates', () => {
  const { dates } = buildRepostValues(buildQuoteRequest(buildDates(-9, -2)));

  expect(dates).toMatchObject({ dateFrom: null, dateTo: null });
});

test('a repost of an urgent request is not urgent', () => {
  expect(buildRepostValues(buildQuoteRequest({ isUrgent: true })).dates.isUrgent).toBe(false);
});

test('a repost starts with the photos of the earlier request', () => {
  const photoUrls = ['/photos/photo-1'];

  expect(buildRepostValues(buildQuoteRequest({ photoUrls }))).toMatchObject({
    photoUrls,
    attachedPhotoUrls: photoUrls,
  });
});
