import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Stack, Text } from '../../components/Common';
import { isAllowed } from '../../components/Jobs/jobFields';
import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import { useFormat } from '../../hooks/useFormat';
import { useDecidePriceChange } from '../../hooks/useJobs';

function DecisionButtons({ priceChange }) {
  const { t } = useTranslation('jobs');
  const { formatPrice } = useFormat();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { mutateAsync, isPending, variables } = useDecidePriceChange();

  async function sendDecision(decision) {
    try {
      await mutateAsync({ priceChangeId: priceChange.id, decision });
      showSnackbar(t(`priceChange.done.${decision}`));
    } catch (error) {
      showSnackbar(error.message, { tone: 'error' });
    }
  }

  // The dialog names the amount, because a replacement can arrive just before the tap.
  async function confirmApproval() {
    const price = formatPrice(priceChange.priceTry);
    const isConfirmed = await confirm({
      title: t('priceChange.confirm.title', { price }),
      message: t('priceChange.confirm.message'),
      confirmLabel: t('priceChange.confirm.action'),
    });
    if (isConfirmed) await sendDecision('approve');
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
        <Row align="start">
          <Text variant="bodyStrong" grow>
            {t(`priceChange.pending.${job.role}`, { name: formatDisplayName(job.provider) })}
          </Text>
          {previousPriceTry !== null && (
            <Text variant="bodyStrong">{formatPriceDifference(priceTry - previousPriceTry)}</Text>
          )}
        </Row>
        <Text color="textSecondary">{reason}</Text>
        <Text variant="label">{t('priceChange.newTotal', { price: formatPrice(priceTry) })}</Text>
      </Stack>
      {isAllowed(priceChange, 'approve') && <DecisionButtons priceChange={priceChange} />}
    </Card>
  );
}
