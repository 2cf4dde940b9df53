import { z } from 'zod';

import { buildChoiceSchema, buildPriceSchema, buildTextSchema } from '../../components/Form';
import constraints from '../../services/api/constraints.json';

export const quoteConstraints = constraints.QuoteInput;

export const quoteSchema = z.object({
  priceTry: buildPriceSchema(quoteConstraints.priceTry),
  priceType: buildChoiceSchema({ isOptional: true }),
  includesMaterials: buildChoiceSchema({ isOptional: true }),
  durationText: buildTextSchema(quoteConstraints.durationText),
  message: buildTextSchema(quoteConstraints.message),
});

/** Returns the form values of `quote`, or empty ones if it is null. */
export function getQuoteFormValues(quote) {
  return {
    priceTry: String(quote?.priceTry ?? ''),
    priceType: quote?.priceType ?? null,
    includesMaterials: quote?.includesMaterials ?? null,
    durationText: quote?.durationText ?? '',
    message: quote?.message ?? '',
  };
}
