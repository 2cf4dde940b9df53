import { DirectHireScreen } from '../../screens/Jobs/DirectHireScreen';
import { JobDetailScreen } from '../../screens/Jobs/JobDetailScreen';
import { ProviderReviewsScreen } from '../../screens/Reviews/ProviderReviewsScreen';
import { ReviewScreen } from '../../screens/Reviews/ReviewScreen';
import { Routes } from '../routeNames';

export const jobsRoutes = [
  { name: Routes.JobDetail, component: JobDetailScreen, path: 'jobs/:jobId' },
  { name: Routes.Review, component: ReviewScreen, path: 'jobs/:jobId/review' },
  { name: Routes.DirectHire, component: DirectHireScreen, path: 'providers/:providerId/hire' },
  {
    name: Routes.ProviderReviews,
    component: ProviderReviewsScreen,
    path: 'providers/:providerId/reviews',
  },
];
