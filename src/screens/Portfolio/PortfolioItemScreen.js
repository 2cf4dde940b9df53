import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback, Screen, ScreenHeader } from '../../components/Common';
import { useOwnPortfolio } from '../../hooks/usePortfolio';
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
  const query = useOwnPortfolio();
  const listedItem = query.data?.items.find(({ id }) => id === itemId);
  // The form stays while the screen closes after a deletion.
  const [item, setItem] = useState(listedItem);
  if (listedItem && listedItem !== item) setItem(listedItem);

  if (item) return <PortfolioItemForm item={item} />;
  return (
    <Screen header={<ScreenHeader title={t('form.editTitle')} />}>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState artwork={['frame', 'search']} title={t('common:error.notFoundTitle')} />
      ) : (
        <QueryFallback query={query} skeleton="cards" />
      )}
    </Screen>
  );
}
