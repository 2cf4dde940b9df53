import { useTranslation } from 'react-i18next';

import { Chip, Row, Stack } from '../../components/Common';
import { PriceField } from '../../components/Form';
import { useFormat } from '../../hooks/useFormat';

/** Starts empty rather than at the agreed price, so that the amount is the customer's own answer. */
export function PaidPriceField({ form, agreedPriceTry, isOptional }) {
  const { t } = useTranslation('jobs');
  const { formatPrice } = useFormat();
  const enterAgreedPrice = () =>
    form.setValue('paidPriceTry', agreedPriceTry, { shouldDirty: true, shouldValidate: true });

  return (
    <Stack gap="sm">
      <PriceField
        control={form.control}
        name="paidPriceTry"
        label={t('paidPrice.label')}
        hint={t('paidPrice.hint')}
        isOptional={isOptional}
      />
      {agreedPriceTry !== null && (
        <Row>
          <Chip
            icon="handshake-outline"
            label={t('paidPrice.asAgreed', { price: formatPrice(agreedPriceTry) })}
            onPress={enterAgreedPrice}
          />
        </Row>
      )}
    </Stack>
  );
}
