import { CompareQuotesScreen } from '../../screens/Requests/CompareQuotesScreen';
import { RequestDetailScreen } from '../../screens/Requests/RequestDetailScreen';
import { RequestWizardScreen } from '../../screens/RequestWizard/RequestWizardScreen';
import { Routes } from '../routeNames';

export const requestsRoutes = [
  {
    name: Routes.RequestWizard,
    component: RequestWizardScreen,
    path: 'request-wizard/:editRequestId?',
  },
  { name: Routes.RequestDetail, component: RequestDetailScreen, path: 'requests/:requestId' },
  {
    name: Routes.CompareQuotes,
    component: CompareQuotesScreen,
    path: 'requests/:requestId/compare',
  },
];
