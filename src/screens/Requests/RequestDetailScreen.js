import { useTranslation } from 'react-i18next';

import {
  Button,
  hasDisplayableData,
  OverflowMenu,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/Common';
import { useQuoteRequest } from '../../hooks/useQuoteRequests';
import { Routes } from '../../navigation/routeNames';
import { QuoteList } from './QuoteList';
import { useRequestCancellation } from './useRequestCancellation';

export function RequestDetailScreen({ navigation, route }) {
  const { t } = useTranslation('requests');
  const { requestId } = route.params;
  const query = useQuoteRequest(requestId);
  const { confirmCancellation } = useRequestCancellation(requestId);

  if (!hasDisplayableData(query)) {
    return (
      <Screen header={<ScreenHeader title={t('detail.title')} />}>
        <QueryFallback query={query} skeleton="detail" />
      </Screen>
    );
  }

  const { allowedActions, jobId, state } = query.data;
  const repostAction = allowedActions.includes('repost') && {
    label: t('detail.repost'),
    icon: 'refresh',
    onPress: () => navigation.navigate(Routes.RequestWizard, { repostRequestId: requestId }),
  };
  const jobAction = jobId && {
    label: t('detail.openJob'),
    icon: 'briefcase-outline',
    onPress: () => navigation.navigate(Routes.JobDetail, { jobId }),
  };
  const editAction = allowedActions.includes('edit') && {
    label: t('detail.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate(Routes.RequestWizard, { editRequestId: requestId }),
  };
  const cancelAction = allowedActions.includes('cancel') && {
    label: t('cancel.action'),
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: confirmCancellation,
  };
  const isHired = state === 'accepted' || state === 'completed';
  const [mainAction, otherAction] = isHired ? [jobAction, repostAction] : [repostAction, jobAction];
  const menu = <OverflowMenu items={[editAction, otherAction, cancelAction]} />;

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('detail.title')} actions={menu} />}
      footer={mainAction && <Button {...mainAction} />}
    >
      <QuoteList key={requestId} quoteRequest={query.data} refetchRequest={query.refetch} />
    </Screen>
  );
}
