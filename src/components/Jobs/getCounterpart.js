export function getCounterpart(job) {
  return job.role === 'customer' ? job.provider : job.customer;
}
