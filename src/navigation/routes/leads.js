import { LeadDetailScreen } from '../../screens/Leads/LeadDetailScreen';
import { QuoteFormScreen } from '../../screens/Leads/QuoteFormScreen';
import { Routes } from '../routeNames';

export const leadsRoutes = [
  { name: Routes.LeadDetail, component: LeadDetailScreen, path: 'leads/:requestId' },
  { name: Routes.QuoteForm, component: QuoteFormScreen, path: 'leads/:requestId/quote' },
];
