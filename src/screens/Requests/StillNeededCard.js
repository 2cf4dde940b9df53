import { useTranslation } from 'react-i18next';

import { Button, Card, Row, TitleBlock } from '../../components/Common';
import { useSnackbar } from '../../context/FeedbackContext';
import { useConfirmStillNeeded } from '../../hooks/useQuoteRequests';
import { useRequestCancellation } from './useRequestCancellation';

export function StillNeededCard({ requestId }) {
  const { t } = useTranslation('requests');
  const showSnackbar = useSnackbar();
  const confirmation = useConfirmStillNeeded();
  const { confirmCancellation, isCancelling } = useRequestCancellation(requestId);

  function keepRequestOpen() {
    confirmation.mutate(requestId, {
      onSuccess: () => showSnackbar(t('stillNeeded.done')),
      onError: (error) => showSnackbar(error.message, { tone: 'error' }),
    });
  }

  return (
    <Card tone="warning">
      <Row>
        <TitleBlock
          title={t('stillNeeded.title')}
          subtitle={t('stillNeeded.message')}
          variant="heading"
        />
      </Row>
      <Row>
        <Button
          grow
          label={t('stillNeeded.no')}
          variant="secondary"
          size="small"
          isBusy={isCancelling}
          onPress={confirmCancellation}
        />
        <Button
          grow
          label={t('stillNeeded.yes')}
          size="small"
          isBusy={confirmation.isPending}
          onPress={keepRequestOpen}
        />
      </Row>
    </Card>
  );
}
