import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components/Common';
import { useComposeEmail } from '../../hooks/useComposeEmail';
import { useOperator } from '../../hooks/useOperator';
import { Routes } from '../../navigation/routeNames';
import { DOCUMENT_ICONS } from '../Legal/documents';

export function AboutRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { data: operator } = useOperator();
  const composeEmail = useComposeEmail();

  return (
    <RowGroup title={t('groups.about')}>
      {operator && (
        <ListRow
          icon="lifebuoy"
          tone="success"
          title={t('support.title')}
          subtitle={operator.supportEmail}
          onPress={() => composeEmail(operator.supportEmail)}
        />
      )}
      {Object.entries(DOCUMENT_ICONS).map(([document, icon]) => (
        <ListRow
          key={document}
          icon={icon}
          tone="neutral"
          title={t(`legal:${document}.title`)}
          onPress={() => navigation.navigate(Routes.Legal, { document })}
        />
      ))}
    </RowGroup>
  );
}
