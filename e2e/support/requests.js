import { randomUUID } from 'node:crypto';

import { getToday } from '../../src/utils/dates';
import { fetchService } from './providers';

export const REQUEST_ADDRESS = 'Moda Cad. No: 12 D: 5';
export const REQUEST_DESCRIPTION = 'The pipe under the sink leaks.';

/** Posts a request at `location`. `bodyOverrides` have the API's field names. */
export async function createQuoteRequest(
  customer,
  { location, serviceSlug = 'leak-repair', ...bodyOverrides },
) {
  const { id: serviceId } = await fetchService(serviceSlug);
  const service = await customer.api.get(`/services/${serviceId}`);
  const choiceQuestions = service.questions.filter((question) => question.type === 'choice');

  return customer.api.post('/requests', {
    clientId: randomUUID(),
    serviceId,
    answers: Object.fromEntries(choiceQuestions.map(({ id, options }) => [id, options[0].id])),
    description: REQUEST_DESCRIPTION,
    lat: location.lat,
    lng: location.lng,
    address: REQUEST_ADDRESS,
    dateFrom: getToday(),
    dateTo: getToday(),
    ...bodyOverrides,
  });
}
