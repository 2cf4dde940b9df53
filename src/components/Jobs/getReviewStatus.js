/** @returns {'notCompleted' | 'reviewed' | 'periodOver' | 'awaited'} */
export function getReviewStatus(job) {
  if (job.state !== 'completed') return 'notCompleted';
  if (job.review || job.isReviewHidden) return 'reviewed';
  return new Date(job.reviewDeadline) < new Date() ? 'periodOver' : 'awaited';
}
