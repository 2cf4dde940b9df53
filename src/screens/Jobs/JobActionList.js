import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components/Common';
import { Routes } from '../../navigation/routeNames';
import { getPriceContext } from './getPriceContext';

const REQUEST_ROUTES = { customer: Routes.RequestDetail, provider: Routes.LeadDetail };

/** The secondary actions of a job. `onOpenSheet` gets the name of an allowed action. */
export function JobActionList({ job, onOpenSheet }) {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const canOpenRequest = job.requestId && (job.role === 'customer' || job.isCounterpartReachable);

  const buildSheetRow = (action, rowProps) =>
    job.allowedActions.includes(action) && { onPress: () => onOpenSheet(action), ...rowProps };

  const rows = [
    buildSheetRow('requestPriceChange', {
      title: t('priceChange.open', { context: getPriceContext(job) }),
      icon: 'cash-edit',
    }),
    buildSheetRow('setPaidPrice', {
      title: t(job.paidPriceTry === null ? 'paidPrice.add' : 'paidPrice.edit'),
      icon: 'cash-check',
    }),
    canOpenRequest && {
      title: t('detail.openRequest'),
      icon: 'clipboard-text-outline',
      onPress: () => navigation.navigate(REQUEST_ROUTES[job.role], { requestId: job.requestId }),
    },
    buildSheetRow('cancel', {
      title: t('cancellation.open'),
      icon: 'close-circle-outline',
      isDestructive: true,
    }),
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((rowProps) => (
        <ListRow key={rowProps.title} {...rowProps} />
      ))}
    </RowGroup>
  );
}
