import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../components/Common';

export function SettingsScreen() {
  const { t } = useTranslation('navigation');

  return (
    <Screen>
      <Text variant="display">{t('tabs.settings')}</Text>
    </Screen>
  );
}
