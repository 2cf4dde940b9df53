import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconButton,
  Notice,
  ProviderIdentity,
  QueryView,
  Section,
} from '../../components/Common';
import { useCoverage } from '../../hooks/useCoverage';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';

export function SuggestedProviders({ quoteRequest: { id: requestId, serviceId, lat, lng } }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { formatDistance } = useFormat();
  const query = useCoverage({ serviceId, lat, lng });

  const renderProvider = (provider) => (
    <ProviderIdentity
      key={provider.id}
      provider={provider}
      detail={formatDistance(provider.distanceKm)}
      onPress={() =>
        navigation.navigate(Routes.ProviderProfile, { providerId: provider.id, serviceId })
      }
      trailing={
        <IconButton
          icon="chat-outline"
          color="accent"
          label={t('suggestions.message', { name: provider.displayName })}
          onPress={() => navigation.navigate(Routes.Chat, { providerId: provider.id, requestId })}
        />
      }
    />
  );

  return (
    <QueryView query={query} skeleton="rows" isCompact>
      {({ providers }) =>
        providers.length > 0 ? (
          <Section title={t('suggestions.title')} subtitle={t('suggestions.subtitle')}>
            <Card gap="lg">{providers.map(renderProvider)}</Card>
          </Section>
        ) : (
          <Notice message={t('suggestions.none')} />
        )
      }
    </QueryView>
  );
}
