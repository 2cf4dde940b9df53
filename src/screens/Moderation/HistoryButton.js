import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Common';
import { Routes } from '../../navigation/routeNames';

/** Opens the decisions about `subjectId`, or all decisions without it. */
export function HistoryButton({ subjectId }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="history"
      label={t('history.title')}
      onPress={() => navigation.navigate(Routes.ModerationHistory, { subjectId })}
    />
  );
}
