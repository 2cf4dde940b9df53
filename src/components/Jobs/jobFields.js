export function getCounterpart(job) {
  return job.role === 'customer' ? job.provider : job.customer;
}

/** `resource` is a job, a price change or a review. */
export function isAllowed(resource, action) {
  return resource.allowedActions.includes(action);
}
