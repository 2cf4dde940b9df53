import { useTranslation } from 'react-i18next';

import { Avatar, Card, InfoRow, Notice, Row, Stack, Tag, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { StatusTag } from './StatusTag';

export function UserCard({ user }) {
  const { t } = useTranslation('moderation');
  const { formatDisplayName, formatLongDate } = useFormat();
  return (
    <Card>
      <Row gap="md">
        <Avatar user={user} size={56} />
        <Stack gap="xs" grow>
          <Text variant="heading">{formatDisplayName(user)}</Text>
          <Row wrap gap="xs">
            {user.roles.map((role) => (
              <Tag key={role} label={t(`roles.${role}`)} tone="accent" />
            ))}
            <StatusTag status={user.status} />
          </Row>
        </Stack>
      </Row>
      {user.email !== null && <InfoRow icon="email-outline" text={user.email} />}
      <InfoRow
        icon="calendar-outline"
        text={t('user.joined', { date: formatLongDate(user.createdAt) })}
      />
      {user.suspensionReason !== null && (
        <Notice
          tone="warning"
          title={t('suspension.reasonLabel')}
          message={user.suspensionReason}
        />
      )}
    </Card>
  );
}
