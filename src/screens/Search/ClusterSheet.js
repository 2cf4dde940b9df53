import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../components/Common';
import { ProviderCard } from '../../components/Search/ProviderCard';
import { spacing } from '../../theme/tokens';

/** Lists the providers at one position, whom no zoom level can separate. */
export function ClusterSheet({ providers, onClose }) {
  const { t } = useTranslation('search');
  const title = t('map.cluster', { count: providers.length });

  return (
    <Sheet isOpen={providers.length > 1} onClose={onClose} title={title} scroll={false}>
      <FlashList
        data={providers}
        keyExtractor={(provider) => provider.id}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ProviderCard provider={item} onOpen={onClose} />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  item: { paddingBottom: spacing.md },
});
