import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Stack, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { useDecidePriceChange } from '../../hooks/useJobs';
import { useRunAction } from '../../hooks/useRunAction';
import { getPriceContext } from './getPriceContext';

function DecisionButtons({ priceChange }) {
  const { t } = useTranslation('jobs');
  const { formatPrice } = useFormat();

  const runAction = useRunAction();
  const { mutateAsync, isPending, variables } = useDecidePriceChange();

  function sendDecision(decision, confirmation) {
    runAction(() => mutateAsync({ priceChangeId: priceChange.id, decision }), {
      confirmation,
      successMessage: t(`priceChange.done.${decision}`),
    });
  }

  // The dialog names the amount, because a replacement can arrive just before the tap.
  function confirmApproval() {
    const price = formatPrice(priceChange.priceTry);
    sendDecision('approve', {
      title: t('priceChange.confirm.title', { price }),
      message: t('priceChange.confirm.message'),
      confirmLabel: t('priceChange.confirm.action'),
    });
  }

  const getButtonProps = (decision) => ({
    label: t(`priceChange.${decision}`),
    isBusy: isPending && variables.decision === decision,
    isDisabled: isPending && variables.decision !== decision,
  });

  return (
    <Row>
      <Button
        grow
        size="small"
        variant="secondary"
        onPress={() => sendDecision('decline')}
        {...getButtonProps('decline')}
      />
      <Button grow size="small" onPress={confirmApproval} {...getButtonProps('approve')} />
    </Row>
  );
}

export function PendingPriceChangeCard({ job, priceChange }) {
  const { t } = useTranslation('jobs');
  const { formatDisplayName, formatPrice, formatPriceDifference } = useFormat();
  const { priceTry, previousPriceTry, reason } = priceChange;

  return (
    <Card tone="warning" aria-live="polite">
      <Stack gap="xs">
        <Text variant="bodyStrong">
          {t(`priceChange.pending.${job.role}`, {
            name: formatDisplayName(job.provider),
            context: getPriceContext(job),
          })}
        </Text>
        <Text color="textSecondary">{reason}</Text>
        <Row justify="between">
          <Text variant="label">{t('priceChange.newTotal', { price: formatPrice(priceTry) })}</Text>
          {previousPriceTry !== null && (
            <Text variant="bodyStrong">{formatPriceDifference(priceTry - previousPriceTry)}</Text>
          )}
        </Row>
      </Stack>
      {priceChange.allowedActions.includes('approve') && (
        <DecisionButtons priceChange={priceChange} />
      )}
    </Card>
  );
}
