import { randomUUID } from 'expo-crypto';

import { EMPTY_LOCATION } from '../../components/Location/locationSchema';
import { getToday } from '../../utils/dates';

const EMPTY_DATES = { isUrgent: false, dateFrom: null, dateTo: null };

export function buildNewValues({ serviceId = null, providerId = null, searchCenter }) {
  return {
    clientId: randomUUID(),
    serviceId,
    providerId,
    answers: {},
    description: '',
    photoUrls: [],
    location: { ...EMPTY_LOCATION, ...searchCenter },
    dates: EMPTY_DATES,
    budgetTry: '',
  };
}

/** Returns the part of a date range that has not passed. */
function getRemainingDates({ dateFrom, dateTo }) {
  const today = getToday();
  if (dateTo < today) return EMPTY_DATES;
  return { ...EMPTY_DATES, dateFrom: dateFrom < today ? today : dateFrom, dateTo };
}

export function buildEditValues(quoteRequest) {
  const { lat, lng, province, district, address } = quoteRequest;
  return {
    serviceId: quoteRequest.serviceId,
    providerId: null,
    answers: quoteRequest.answers,
    description: quoteRequest.description,
    photoUrls: quoteRequest.photoUrls,
    location: { lat, lng, province, district, address },
    dates: { ...getRemainingDates(quoteRequest), isUrgent: quoteRequest.isUrgent },
    budgetTry: quoteRequest.budgetTry ?? '',
  };
}

/** `attachedPhotoUrls` stay with the earlier request, so sending the repost copies them. */
export function buildRepostValues(quoteRequest) {
  return {
    ...buildEditValues(quoteRequest),
    clientId: randomUUID(),
    attachedPhotoUrls: quoteRequest.photoUrls,
    dates: getRemainingDates(quoteRequest),
  };
}

/** A chosen service alone is not worth a draft. */
export function hasEnteredDetails({ answers, description }) {
  return Boolean(description) || Object.values(answers).some(Boolean);
}

/** Converts the review step's parsed values to a `QuoteRequestUpdate`. */
export function buildRequestContent({
  answers,
  description,
  photoUrls,
  location,
  dates,
  budgetTry,
}) {
  return {
    answers: Object.fromEntries(Object.entries(answers).filter(([, value]) => value !== null)),
    description,
    photoUrls,
    ...location,
    ...dates,
    budgetTry,
  };
}
