import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** Goes back in the navigator, unless `onPress` is given. */
export function BackButton({ onPress }) {
  const { t } = useTranslation('common');
  const navigation = useContext(NavigationContext);
  return (
    <IconButton
      icon="arrow-left"
      label={t('back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
