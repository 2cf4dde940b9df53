import { z } from 'zod';

import {
  buildChoiceSchema,
  buildNumberSchema,
  buildPriceSchema,
  buildTextSchema,
} from '../../components/Form';
import { buildLocationSchema } from '../../components/Location/locationSchema';
import { photoUrlsSchema } from '../../components/Photos/photoSchemas';
import constraints from '../../services/api/constraints.json';
import { getToday } from '../../utils/dates';

export const limits = constraints.QuoteRequestCreate;

/** The form fields of each step, in the order of the steps. */
const FIELDS_BY_STEP = {
  service: ['serviceId'],
  questions: ['answers'],
  description: ['description', 'photoUrls'],
  schedule: ['location', 'dates'],
  budget: ['budgetTry'],
  review: [],
};

export const STEPS = Object.keys(FIELDS_BY_STEP);

/** The form's name for each API field whose name differs. */
export const FORM_FIELD_NAMES = {
  lat: 'location.lat',
  district: 'location.district',
  address: 'location.address',
  dateFrom: 'dates.dateFrom',
  dateTo: 'dates.dateTo',
};

function buildAnswerSchema({ type, unit }) {
  if (type === 'choice') return buildChoiceSchema();
  if (type === 'text') return buildTextSchema({}, { isOptional: true });
  return buildNumberSchema({}, { isOptional: true, isInteger: !unit });
}

const dateSchema = buildChoiceSchema({ error: 'wizard:errors.dateRequired' });

const plannedDatesSchema = z
  .object({
    isUrgent: z.literal(false),
    dateFrom: dateSchema.refine((date) => date >= getToday(), 'wizard:errors.dateInPast'),
    dateTo: dateSchema,
  })
  .refine(({ dateFrom, dateTo }) => dateFrom <= dateTo, {
    path: ['dateTo'],
    error: 'wizard:errors.dateOrder',
  });

const datesSchema = z
  .discriminatedUnion('isUrgent', [plannedDatesSchema, z.object({ isUrgent: z.literal(true) })])
  .transform((dates) =>
    dates.isUrgent ? { isUrgent: true, dateFrom: getToday(), dateTo: getToday() } : dates,
  );

/** Returns the schema of one step's fields. The review step checks them all. */
export function buildStepSchema(step, questions) {
  const schema = z.object({
    serviceId: buildChoiceSchema(),
    answers: z.object(
      Object.fromEntries(questions.map((question) => [question.id, buildAnswerSchema(question)])),
    ),
    description: buildTextSchema(limits.description),
    photoUrls: photoUrlsSchema,
    location: buildLocationSchema(buildTextSchema(limits.address)),
    dates: datesSchema,
    budgetTry: buildPriceSchema(limits.budgetTry, { isOptional: true }),
  });
  if (step === 'review') return schema;
  return schema.pick(Object.fromEntries(FIELDS_BY_STEP[step].map((name) => [name, true])));
}

/** Returns the first step with invalid `values` or with one of the form's `errors`, if any. */
export function findIncompleteStep({ values, errors, questions }) {
  return STEPS.find(
    (step) =>
      FIELDS_BY_STEP[step].some((name) => errors[name]) ||
      !buildStepSchema(step, questions).safeParse(values).success,
  );
}
