import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components/Common';
import { useSearchCenter } from '../../context/SearchCenterContext';
import { Routes } from '../../navigation/routeNames';

/** A deep link can open a search in the provider role, before the account has a search center. */
export function RequireSearchCenter({ children }) {
  const { t } = useTranslation('location');
  const navigation = useNavigation();
  const { searchCenter } = useSearchCenter();
  if (searchCenter) return children;

  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        artwork={['map', 'pin', 'house']}
        title={t('intro.title')}
        message={t('intro.message')}
        action={{ label: t('search.title'), onPress: () => navigation.navigate(Routes.Location) }}
      />
    </Screen>
  );
}
