import { useTranslation } from 'react-i18next';

import { hasDisplayableData, QueryFallback, Screen, ScreenHeader } from '../../components/Common';
import { useSearchCenter } from '../../context/SearchCenterContext';
import { useQuoteRequest } from '../../hooks/useQuoteRequests';
import { DraftGate } from './DraftGate';
import { EditRequestWizard } from './EditRequestWizard';
import { buildNewValues, buildRepostValues } from './formValues';

function QuoteRequestLoader({ requestId, children }) {
  const { t } = useTranslation('requests');
  const query = useQuoteRequest(requestId);
  if (hasDisplayableData(query)) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={t('detail.title')} />}>
      <QueryFallback query={query} skeleton="detail" />
    </Screen>
  );
}

export function RequestWizardScreen({ route }) {
  const { serviceId, providerId, editRequestId, repostRequestId } = route.params ?? {};
  const { searchCenter, isLoading } = useSearchCenter();

  if (editRequestId) {
    return (
      <QuoteRequestLoader requestId={editRequestId}>
        {(quoteRequest) => <EditRequestWizard quoteRequest={quoteRequest} />}
      </QuoteRequestLoader>
    );
  }

  if (repostRequestId) {
    return (
      <QuoteRequestLoader requestId={repostRequestId}>
        {(quoteRequest) => (
          <DraftGate
            createDraft={() => ({ step: 'description', values: buildRepostValues(quoteRequest) })}
          />
        )}
      </QuoteRequestLoader>
    );
  }

  const createDraft = () => ({
    step: serviceId ? 'questions' : 'service',
    values: buildNewValues({ serviceId, providerId, searchCenter }),
  });
  return isLoading ? <Screen /> : <DraftGate createDraft={createDraft} />;
}
