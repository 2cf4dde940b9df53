import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListRow, RowGroup, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';

const COLLAPSED_SERVICE_COUNT = 5;
// A longer hint goes under the service's name, which it would otherwise narrow.
const MAX_TRAILING_HINT_LENGTH = 20;

/** The rows are pressable only with `onSelect(serviceId)`. */
export function ServiceRows({ services, onSelect }) {
  const { t } = useTranslation('providerProfile');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleServices = isExpanded ? services : services.slice(0, COLLAPSED_SERVICE_COUNT);

  return (
    <RowGroup>
      {visibleServices.map(({ service, priceHint }) => (
        <ServiceRow
          key={service.id}
          service={service}
          priceHint={priceHint}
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

function ServiceRow({ service, priceHint, onPress }) {
  const { localizeText } = useFormat();
  const isLongHint = priceHint.length > MAX_TRAILING_HINT_LENGTH;

  return (
    <ListRow
      artwork={service.artwork}
      title={localizeText(service.name)}
      subtitle={isLongHint ? priceHint : undefined}
      trailing={
        !isLongHint && (
          <Text variant="label" align="right" style={styles.priceHint}>
            {priceHint}
          </Text>
        )
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  priceHint: { maxWidth: '45%' },
});
