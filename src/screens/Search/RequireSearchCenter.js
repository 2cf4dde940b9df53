import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components/Common';
import { useSearchCenter } from '../../context/SearchCenterContext';
import { Routes } from '../../navigation/routeNames';

/** A deep link can open a search in the provider role, before the account has a search center. */
export function RequireSearchCenter({ children }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { searchCenter } = useSearchCenter();
  if (searchCenter) return children;

  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        artwork={['map', 'pin', 'house']}
        title={t('location:intro.title')}
        message={t('location:intro.message')}
        action={{ label: t('chooseCenter'), onPress: () => navigation.navigate(Routes.Location) }}
      />
    </Screen>
  );
}
