import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ServicePicker } from '../../components/Catalog/ServicePicker';
import { Button, Sheet } from '../../components/Common';
import { spacing } from '../../theme/tokens';

export function ServiceFilterSheet({ isOpen, category, filters, onChange, onClose }) {
  const { t } = useTranslation('search');
  const selectedId = filters.serviceId ?? filters.categoryId;

  function applyFilter({ categoryId, serviceId }) {
    onChange({ categoryId, serviceId });
    onClose();
  }

  const footer = selectedId && (
    <Button label={t('filters.anyService')} variant="secondary" onPress={() => applyFilter({})} />
  );

  // Full height, so that the sheet does not jump as the number of matches changes.
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('filters.service')}
      footer={footer}
      scroll={false}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ServicePicker
          selectedIds={selectedId ? [selectedId] : []}
          initialCategoryId={category?.id}
          onSelect={({ id }) => applyFilter({ serviceId: id })}
          onSelectCategory={({ id }) => applyFilter({ categoryId: id })}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.xs },
});
