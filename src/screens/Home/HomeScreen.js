import { useTranslation } from 'react-i18next';

import { RecentChats } from '../../components/Chat/RecentChats';
import {
  ErrorState,
  IconButton,
  OfflineNotice,
  Row,
  Screen,
  SearchField,
  Stack,
} from '../../components/Common';
import { useCatalog } from '../../hooks/useCatalog';
import { useConversations } from '../../hooks/useConversations';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { Routes } from '../../navigation/routeNames';
import { FeaturedCategories } from './FeaturedCategories';
import { HomeHeader } from './HomeHeader';
import { QuoteBanner } from './QuoteBanner';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const refetchActiveQueries = useRefetchActiveQueries();
  const catalogQuery = useCatalog();
  const conversationsQuery = useConversations();
  const hasNoContent = catalogQuery.isLoadingError && conversationsQuery.isLoadingError;

  return (
    <Screen header={<HomeHeader />} onRefresh={refetchActiveQueries}>
      <OfflineNotice query={catalogQuery} />
      <Row>
        <Stack grow>
          <SearchField
            placeholder={t('catalog:searchPrompt')}
            onPress={() => navigation.navigate(Routes.ServiceSearch)}
          />
        </Stack>
        <IconButton
          icon="map-outline"
          label={t('openMap')}
          shape="square"
          size="large"
          color="accent"
          onPress={() => navigation.navigate(Routes.Search)}
        />
      </Row>
      <QuoteBanner onPress={() => navigation.navigate(Routes.RequestWizard)} />
      {hasNoContent ? (
        <ErrorState error={catalogQuery.error} onRetry={refetchActiveQueries} isCompact />
      ) : (
        <>
          <FeaturedCategories catalogQuery={catalogQuery} />
          <RecentChats />
        </>
      )}
    </Screen>
  );
}
