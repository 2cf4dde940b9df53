import { z } from 'zod';

import { buildChoiceSchema, buildPriceSchema, buildTextSchema } from '../../components/Form';
import constraints from '../../services/api/constraints.json';

const OPTIONAL = { isOptional: true };

export const appointmentSchema = z.object({
  date: buildChoiceSchema({ error: 'jobs:appointment.dateRequired' }),
  time: buildChoiceSchema({ error: 'jobs:appointment.timeRequired' }),
});

export const completionSchema = z.object({
  paidPriceTry: buildPriceSchema(constraints.JobCompletionInput.paidPriceTry, OPTIONAL),
});

export const paidPriceSchema = z.object({
  paidPriceTry: buildPriceSchema(constraints.PaidPriceInput.paidPriceTry),
});

export const cancellationSchema = z.object({
  reason: buildTextSchema(constraints.JobCancellationInput.reason),
});

export const priceChangeSchema = z.object({
  priceTry: buildPriceSchema(constraints.PriceChangeInput.priceTry),
  reason: buildTextSchema(constraints.PriceChangeInput.reason),
});

export const directHireSchema = z
  .object({
    serviceId: buildChoiceSchema(),
    address: buildTextSchema(constraints.DirectHireInput.address, OPTIONAL),
    priceTry: buildPriceSchema(constraints.DirectHireInput.priceTry, OPTIONAL),
    hasAppointment: z.boolean(),
    date: buildChoiceSchema(OPTIONAL),
    time: buildChoiceSchema(OPTIONAL),
  })
  .superRefine((values, context) => {
    if (!values.hasAppointment) return;
    for (const { path, message } of appointmentSchema.safeParse(values).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });
