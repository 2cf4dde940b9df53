import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { discoveryRoutes } from './discovery';
import { jobsRoutes } from './jobs';
import { leadsRoutes } from './leads';
import { moderationRoutes } from './moderation';
import { providerRoutes } from './provider';
import { requestsRoutes } from './requests';

/**
 * @typedef {object} Route
 * @property {string} name One of `Routes`.
 * @property {import('react').ComponentType} component
 * @property {string} path The deep link, such as `jobs/:jobId`. Other params go in the query string.
 * @property {boolean} [isPublic] Also reachable while signed out.
 * @property {object} [options] React Navigation's stack options.
 */

/** @type {Route[]} */
export const signedInRoutes = [
  ...accountRoutes,
  ...chatRoutes,
  ...discoveryRoutes,
  ...jobsRoutes,
  ...leadsRoutes,
  ...moderationRoutes,
  ...providerRoutes,
  ...requestsRoutes,
];

export const publicRoutes = signedInRoutes.filter((route) => route.isPublic);

export const signedOutRoutes = [...authRoutes, ...publicRoutes];
