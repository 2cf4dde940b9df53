import { useTranslation } from 'react-i18next';

import { Button, Card, Row, TitleBlock } from '../../components/Common';
import { useConfirmStillNeeded } from '../../hooks/useQuoteRequests';
import { useRunAction } from '../../hooks/useRunAction';
import { useRequestCancellation } from './useRequestCancellation';

export function StillNeededCard({ requestId }) {
  const { t } = useTranslation('requests');
  const runAction = useRunAction();
  const confirmStillNeeded = useConfirmStillNeeded();
  const { confirmCancellation, isCancelling } = useRequestCancellation(requestId);

  function keepRequestOpen() {
    runAction(() => confirmStillNeeded.mutateAsync(requestId), {
      successMessage: t('stillNeeded.done'),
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
          isBusy={confirmStillNeeded.isPending}
          onPress={keepRequestOpen}
        />
      </Row>
    </Card>
  );
}
