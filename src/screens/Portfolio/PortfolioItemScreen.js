import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  OfflineNotice,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/Common';
import { FormSkeleton } from '../../components/Form';
import { useOwnPortfolio } from '../../hooks/usePortfolio';
import { Routes } from '../../navigation/routeNames';
import { PortfolioItemForm } from './PortfolioItemForm';

export function PortfolioItemScreen({ route }) {
  const { itemId, kind } = route.params ?? {};
  return itemId ? (
    <ExistingItem key={itemId} itemId={itemId} />
  ) : (
    <PortfolioItemForm isCertification={kind === 'certification'} />
  );
}

function ExistingItem({ itemId }) {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const query = useOwnPortfolio();
  const listedItem = query.data?.items.find(({ id }) => id === itemId);
  // The form stays while the screen closes after a deletion.
  const [item, setItem] = useState(listedItem);
  if (listedItem && listedItem !== item) setItem(listedItem);

  if (item) return <PortfolioItemForm item={item} notice={<OfflineNotice query={query} />} />;
  return (
    <Screen header={<ScreenHeader title={t('form.editTitle')} />}>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState
          artwork={['frame', 'search']}
          title={t('common:error.notFoundTitle')}
          action={{ label: t('open'), onPress: () => navigation.popTo(Routes.Portfolio) }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}
