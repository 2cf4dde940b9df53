import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Common';

const LABEL_TONES = { lowestPrice: 'info', topRated: 'warning', nearest: 'accent' };

/** A tag for each of a quote's computed `labels`. */
export function QuoteLabels({ labels }) {
  const { t } = useTranslation('requests');
  return labels.map((label) => (
    <Tag key={label} label={t(`quote.labels.${label}`)} tone={LABEL_TONES[label]} />
  ));
}
