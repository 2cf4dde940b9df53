import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../components/Common';

export function RequestsScreen() {
  const { t } = useTranslation('navigation');

  return (
    <Screen>
      <Text variant="display">{t('tabs.requests')}</Text>
    </Screen>
  );
}
