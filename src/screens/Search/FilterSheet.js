import { useTranslation } from 'react-i18next';

import {
  Button,
  RadioChips,
  Row,
  RowGroup,
  Section,
  Sheet,
  SwitchRow,
} from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { DEFAULT_FILTERS, MIN_RATING_OPTIONS, RADIUS_OPTIONS_KM } from './searchFilters';

function FilterSection({ title, ...chipsProps }) {
  return (
    <Section title={title} gap="xs">
      <RadioChips wrap label={title} {...chipsProps} />
    </Section>
  );
}

/** Changes apply at once, so the results are ready when the sheet closes. */
export function FilterSheet({ isOpen, filters, onChange, onClose }) {
  const { t } = useTranslation('search');
  const { formatDistance, formatRating } = useFormat();

  const radiusOptions = RADIUS_OPTIONS_KM.map((value) => ({ value, label: formatDistance(value) }));
  const ratingOptions = [
    { value: undefined, label: t('filters.anyRating') },
    ...MIN_RATING_OPTIONS.map((value) => ({
      value,
      label: `${formatRating(value)}+`,
      icon: 'star',
      iconColor: 'star',
    })),
  ];
  const footer = (
    <Row>
      <Button
        label={t('filters.reset')}
        variant="secondary"
        onPress={() => onChange(DEFAULT_FILTERS)}
      />
      <Button label={t('filters.apply')} grow onPress={onClose} />
    </Row>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filters.title')} footer={footer}>
      <FilterSection
        title={t('filters.radius')}
        options={radiusOptions}
        value={filters.radiusKm}
        onChange={(radiusKm) => onChange({ radiusKm })}
      />
      <FilterSection
        title={t('filters.minRating')}
        options={ratingOptions}
        value={filters.minRating}
        onChange={(minRating) => onChange({ minRating })}
      />
      <RowGroup>
        <SwitchRow
          icon="lightning-bolt"
          tone="success"
          title={t('availableNow')}
          subtitle={t('filters.availableHint')}
          value={filters.availableNow}
          onValueChange={(availableNow) => onChange({ availableNow })}
        />
      </RowGroup>
    </Sheet>
  );
}
