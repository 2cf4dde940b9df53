import { api } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Operator']>} */
export function fetchOperator() {
  return api.get('/operator');
}
