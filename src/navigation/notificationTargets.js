import { Routes } from './routeNames';

const TYPES_BY_TARGET_KIND = {
  request: [
    'leadReceived',
    'urgentLeadReceived',
    'quoteReceived',
    'quoteUpdated',
    'quoteWithdrawn',
    'quoteDeclined',
    'otherQuoteChosen',
    'requestCancelled',
    'requestExpired',
    'requestWithoutQuotes',
    'requestStillNeeded',
  ],
  job: [
    'quoteAccepted',
    'directlyHired',
    'appointmentSet',
    'jobCompleted',
    'jobCancelled',
    'counterpartSuspended',
    'priceChangeRequested',
    'priceChangeApproved',
    'priceChangeDeclined',
    'reviewReceived',
    'reviewReplied',
  ],
  certification: ['certificationVerified', 'certificationRejected'],
  report: ['reportActioned', 'reportDismissed'],
};

const TARGET_PARAM_BY_ROUTE = {
  [Routes.RequestDetail]: 'requestId',
  [Routes.CompareQuotes]: 'requestId',
  [Routes.LeadDetail]: 'requestId',
  [Routes.JobDetail]: 'jobId',
};

/** Returns what `targetId` names, or undefined for a type that is newer than this app. */
export function getTargetKind({ type }) {
  return Object.keys(TYPES_BY_TARGET_KIND).find((kind) =>
    TYPES_BY_TARGET_KIND[kind].includes(type),
  );
}

/** Returns `{name, params}` of the screen that shows the target, or null if no screen does. */
export function getTargetRoute(notification) {
  const { role, targetId } = notification;
  switch (getTargetKind(notification)) {
    case 'request':
      return {
        name: role === 'provider' ? Routes.LeadDetail : Routes.RequestDetail,
        params: { requestId: targetId },
      };
    case 'job':
      return { name: Routes.JobDetail, params: { jobId: targetId } };
    case 'certification':
      return { name: Routes.Portfolio };
    default:
      return null;
  }
}

/** Returns the id of the notification target that `route` shows, or null. */
export function getShownTargetId(route) {
  const paramName = TARGET_PARAM_BY_ROUTE[route?.name];
  return paramName ? route.params[paramName] : null;
}

/** A Chat route names either the conversation or its other member. */
export function isChatOfConversation(route, { id, customerId, providerId }) {
  if (route.name !== Routes.Chat) return false;
  const { params = {} } = route;
  return (
    params.conversationId === id ||
    params.providerId === providerId ||
    params.customerId === customerId
  );
}
