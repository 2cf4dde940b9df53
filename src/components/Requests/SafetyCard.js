import { useTranslation } from 'react-i18next';

import { useDial } from '../../hooks/useDial';
import { Button, Card, Icon, Row, Text } from '../Common';

const EMERGENCY_NUMBER = '112';

/** `emergency` is a service's emergency type. Renders nothing for a service without one. */
export function SafetyCard({ emergency }) {
  const { t } = useTranslation('requests');
  const dial = useDial();
  if (!emergency) return null;

  return (
    <Card tone="error">
      <Row>
        <Icon name="shield-alert" color="error" />
        <Text variant="heading" role="heading" grow>
          {t('safety.title')}
        </Text>
      </Row>
      <Text variant="label">{t('safety.danger')}</Text>
      <Button
        label={t('safety.call')}
        variant="destructive"
        size="small"
        icon="phone"
        onPress={() => dial(EMERGENCY_NUMBER)}
      />
      {['first', 'second'].map((key, index) => (
        <Row key={key} align="start">
          <Text variant="label" color="error">{`${index + 1}.`}</Text>
          <Text variant="caption" grow>
            {t(`safety.steps.${emergency}.${key}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
