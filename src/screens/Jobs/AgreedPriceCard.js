import { useTranslation } from 'react-i18next';

import { Card, GradientCard, InfoRow, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';

export function AgreedPriceCard({ job }) {
  const { t } = useTranslation('jobs');
  const { formatPrice } = useFormat();
  const hasPrice = job.agreedPriceTry !== null;
  if (!hasPrice && job.state !== 'active') return null;

  if (job.state === 'cancelled') {
    return (
      <Card>
        <InfoRow icon="cash" label={t('price.agreed')} text={formatPrice(job.agreedPriceTry)} />
      </Card>
    );
  }

  const terms = joinDetails([
    job.priceType && t(`pricing:priceTypes.${job.priceType}`),
    job.includesMaterials !== null &&
      t(job.includesMaterials ? 'pricing:materials.included' : 'pricing:materials.excluded'),
  ]);

  return (
    <GradientCard gradient="profile" artwork="handshake">
      <Text variant="label" color="onGradient">
        {t('price.agreed')}
      </Text>
      <Text variant={hasPrice ? 'display' : 'title'} color="onGradient">
        {hasPrice ? formatPrice(job.agreedPriceTry) : t('price.none')}
      </Text>
      {terms !== '' && (
        <Text variant="caption" color="onGradient">
          {terms}
        </Text>
      )}
    </GradientCard>
  );
}
