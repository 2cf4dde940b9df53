import { useTranslation } from 'react-i18next';

import { Avatar, GradientCard, Icon, Row, Stack, Text, Touchable } from '../../components/Common';
import { joinDetails } from '../../utils/text';

export function AccountCard({ account, onPress }) {
  const { t } = useTranslation('settings');
  const { displayName, email } = account;

  return (
    <Touchable aria-label={joinDetails([displayName, email, t('edit.title')])} onPress={onPress}>
      <GradientCard>
        <Row gap="md">
          <Avatar user={account} size={52} />
          <Stack gap="none" grow>
            <Text variant="heading" color="onGradient" numberOfLines={2}>
              {displayName}
            </Text>
            <Text variant="caption" color="onGradient" numberOfLines={1}>
              {email}
            </Text>
          </Stack>
          <Icon name="pencil-outline" color="onGradient" />
        </Row>
      </GradientCard>
    </Touchable>
  );
}
