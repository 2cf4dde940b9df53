import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Artwork,
  BackButton,
  Icon,
  IconButton,
  InputFrame,
  Row,
  Stack,
  Text,
} from '../../components/Common';
import { useCatalog } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { countRestrictions } from './searchFilters';
import { ServiceFilterSheet } from './ServiceFilterSheet';

export function SearchHeader({ center, filters, onChange }) {
  const { t } = useTranslation('search');
  const { localizeText } = useFormat();
  const insets = useSafeAreaInsets();
  const { data: catalog } = useCatalog();
  const [openSheet, setOpenSheet] = useState(null);

  const service = catalog?.servicesById[filters.serviceId];
  const category = catalog?.categoriesById[service?.categoryId ?? filters.categoryId];
  const subject = service ?? category;
  // Until the catalog has loaded, the name of a chosen category or service is unknown.
  const hasSubjectId = Boolean(filters.serviceId ?? filters.categoryId);
  const fallbackName = t(hasSubjectId ? 'filters.unknownService' : 'catalog:allServices');
  const subjectName = subject ? localizeText(subject.name) : fallbackName;
  const sheetProps = { filters, onChange, onClose: () => setOpenSheet(null) };

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Row style={styles.searchRow}>
        <BackButton />
        <Stack grow>
          <InputFrame
            isSubtle
            aria-label={t('changeService', { service: subjectName })}
            onPress={() => setOpenSheet('service')}
          >
            {subject && <Artwork name={subject.artwork} size={24} />}
            <Text variant="bodyStrong" numberOfLines={1} grow>
              {subjectName}
            </Text>
            <Icon name="chevron-down" color="textSecondary" />
          </InputFrame>
        </Stack>
        <IconButton
          icon="tune-variant"
          label={t('filters.title')}
          badgeCount={countRestrictions(filters)}
          onPress={() => setOpenSheet('filters')}
        />
      </Row>
      <FilterChips
        center={center}
        filters={filters}
        onChange={onChange}
        onOpenFilters={() => setOpenSheet('filters')}
      />
      <FilterSheet isOpen={openSheet === 'filters'} {...sheetProps} />
      <ServiceFilterSheet isOpen={openSheet === 'service'} category={category} {...sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  searchRow: { paddingHorizontal: spacing.gutter },
});
