import { useWatch } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Notice, Row, Text } from '../../components/Common';
import { useCoverage } from '../../hooks/useCoverage';

const AVATAR_COUNT = 3;

/** How many providers would get the request. Renders nothing until that is known. */
export function CoverageBanner({ control }) {
  const { t } = useTranslation('wizard');
  const [serviceId, lat, lng] = useWatch({
    control,
    name: ['serviceId', 'location.lat', 'location.lng'],
  });
  const { data: coverage } = useCoverage({ serviceId, lat, lng });
  if (!coverage) return null;
  if (coverage.count === 0) return <Notice tone="warning" message={t('coverage.none')} />;

  return (
    <Card tone="accent" padding="md">
      <Row gap="lg">
        <Row gap="none">
          {coverage.providers.slice(0, AVATAR_COUNT).map((provider) => (
            <View key={provider.id} style={styles.avatar}>
              <Avatar user={provider} size={28} hasRing />
            </View>
          ))}
        </Row>
        <Text variant="caption" color="textSecondary" grow>
          <Trans
            t={t}
            i18nKey="coverage.count"
            count={coverage.count}
            values={{ amount: coverage.hasMore ? `${coverage.count}+` : coverage.count }}
            components={{ strong: <Text variant="label" /> }}
          />
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { marginRight: -8 },
});
