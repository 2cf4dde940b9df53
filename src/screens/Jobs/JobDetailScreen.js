import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  hasDisplayableData,
  Notice,
  OverflowMenu,
  QueryView,
  Screen,
  ScreenHeader,
} from '../../components/Common';
import { getCounterpart } from '../../components/Jobs/getCounterpart';
import { useJob } from '../../hooks/useJobs';
import { useUserSafetyActions } from '../../hooks/useSafetyActions';
import { Routes } from '../../navigation/routeNames';
import { AcceptedTerms } from './AcceptedTerms';
import { AgreedPriceCard } from './AgreedPriceCard';
import { AppointmentSheet } from './AppointmentSheet';
import { CancellationSheet } from './CancellationSheet';
import { CompletionSheet } from './CompletionSheet';
import { CounterpartCard } from './CounterpartCard';
import { JobActionList } from './JobActionList';
import { JobReview } from './JobReview';
import { JobStatusCard } from './JobStatusCard';
import { PaidPriceSheet } from './PaidPriceSheet';
import { PendingPriceChangeCard } from './PendingPriceChangeCard';
import { PriceChangeSheet } from './PriceChangeSheet';
import { PriceHistory } from './PriceHistory';

const SHEETS_BY_ACTION = {
  setAppointment: AppointmentSheet,
  requestPriceChange: PriceChangeSheet,
  complete: CompletionSheet,
  setPaidPrice: PaidPriceSheet,
  cancel: CancellationSheet,
};

function listMainActions(job, { navigate, onOpenSheet }) {
  const hireParams = { providerId: job.provider.id, serviceId: job.service.id };
  const repostParams = job.requestId
    ? { repostRequestId: job.requestId }
    : { serviceId: job.service.id };

  return [
    { name: 'complete', icon: 'check', onPress: () => onOpenSheet('complete') },
    { name: 'review', icon: 'star', onPress: () => navigate(Routes.Review, { jobId: job.id }) },
    { name: 'hireAgain', icon: 'repeat', onPress: () => navigate(Routes.DirectHire, hireParams) },
    {
      name: 'repost',
      icon: 'refresh',
      onPress: () => navigate(Routes.RequestWizard, repostParams),
    },
  ].filter(({ name }) => job.allowedActions.includes(name));
}

function JobContent({ job, onOpenSheet }) {
  const { t } = useTranslation('jobs');
  const pendingChange = job.priceChanges.find(({ state }) => state === 'pending');
  const isUnconfirmedDirectJob =
    job.isDirect && job.role === 'provider' && job.state === 'active' && !job.priceChanges.length;

  return (
    <>
      <JobStatusCard job={job} />
      {isUnconfirmedDirectJob && <Notice message={t('detail.directHireNotice')} />}
      {pendingChange && <PendingPriceChangeCard job={job} priceChange={pendingChange} />}
      {job.state === 'completed' && <JobReview job={job} />}
      <CounterpartCard job={job} onEditAppointment={() => onOpenSheet('setAppointment')} />
      <AgreedPriceCard job={job} />
      <PriceHistory job={job} />
      <AcceptedTerms job={job} />
      <JobActionList job={job} onOpenSheet={onOpenSheet} />
    </>
  );
}

export function JobDetailScreen({ navigation, route }) {
  const { t } = useTranslation('jobs');
  const query = useJob(route.params.jobId);
  const job = hasDisplayableData(query) ? query.data : null;
  const [sheetAction, setSheetAction] = useState(null);
  const safetyItems = useUserSafetyActions(job && getCounterpart(job));
  const JobSheet = SHEETS_BY_ACTION[sheetAction];
  const mainActions = job
    ? listMainActions(job, { navigate: navigation.navigate, onOpenSheet: setSheetAction })
    : [];

  return (
    <Screen
      header={
        <ScreenHeader title={t('detail.title')} actions={<OverflowMenu items={safetyItems} />} />
      }
      onRefresh={query.refetch}
      footer={
        mainActions.length > 0 &&
        mainActions.map(({ name, ...buttonProps }, index) => (
          <Button
            key={name}
            label={t(`action.${name}`)}
            variant={index === 0 ? 'primary' : 'text'}
            size={index === 0 ? 'regular' : 'small'}
            {...buttonProps}
          />
        ))
      }
    >
      <QueryView query={query}>
        {() => <JobContent job={job} onOpenSheet={setSheetAction} />}
      </QueryView>
      {job && JobSheet && <JobSheet job={job} onClose={() => setSheetAction(null)} />}
    </Screen>
  );
}
