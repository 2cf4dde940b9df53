import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListRow, RowGroup, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';

const COLLAPSED_SERVICE_COUNT = 5;

/** The rows are pressable only with `onSelect(serviceId)`. */
export function ServiceRows({ services, onSelect }) {
  const { t } = useTranslation('providerProfile');
  const { localizeText } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleServices = isExpanded ? services : services.slice(0, COLLAPSED_SERVICE_COUNT);

  return (
    <RowGroup>
      {visibleServices.map(({ service, priceHint }) => (
        <ListRow
          key={service.id}
          artwork={service.artwork}
          title={localizeText(service.name)}
          trailing={
            <Text variant="label" align="right" style={styles.priceHint}>
              {priceHint}
            </Text>
          }
          hasChevron={false}
          onPress={onSelect && (() => onSelect(service.id))}
        />
      ))}
      {visibleServices.length < services.length && (
        <Button
          variant="text"
          label={t('showAllServices', { total: services.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  priceHint: { maxWidth: '45%' },
});
