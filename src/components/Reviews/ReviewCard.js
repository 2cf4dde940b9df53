import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../context/AuthContext';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { Avatar, Button, Card, OverflowMenu, Row, Stars, Tag, Text, TitleBlock } from '../Common';
import { ReplySheet } from './ReplySheet';

function ReviewMenu({ review }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const isOwnProfile = useAuth().account.id === review.providerId;

  const buildReportItem = (targetType) => ({
    label: t(`card.report.${targetType}`),
    icon: 'flag-outline',
    onPress: () =>
      navigation.navigate(Routes.Report, {
        targetType,
        targetId: review.id,
        ...(isOwnProfile && { isOwnProfile }),
      }),
  });

  return (
    <View style={styles.menu}>
      <OverflowMenu
        variant="plain"
        label={t('card.options')}
        items={[
          review.allowedActions.includes('report') && buildReportItem('review'),
          review.allowedActions.includes('reportReply') && buildReportItem('reply'),
        ]}
      />
    </View>
  );
}

export function ReviewCard({ review }) {
  const { t } = useTranslation('reviews');
  const { formatDate, formatDisplayName, localizeText } = useFormat();
  // A copy, because a list can recycle this card for another review while the sheet is open.
  const [repliedReview, setRepliedReview] = useState(null);
  const unbreakableDate = formatDate(review.createdAt).replaceAll(' ', '\u00A0');

  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar user={review.customer} size={40} />
        <TitleBlock
          variant="bodyStrong"
          title={formatDisplayName(review.customer)}
          subtitle={joinDetails([localizeText(review.service.name), unbreakableDate])}
        />
        <ReviewMenu review={review} />
      </Row>
      <Row wrap>
        <Stars value={review.stars} size={18} />
        <Tag label={t('card.verified')} icon="check-circle" tone="success" />
      </Row>
      {review.text && <Text>{review.text}</Text>}
      {review.reply && (
        <Card tone="muted" padding="md" gap="xs">
          <Text variant="label">
            {joinDetails([t('card.reply'), formatDate(review.reply.createdAt)])}
          </Text>
          <Text variant="caption">{review.reply.text}</Text>
        </Card>
      )}
      {review.allowedActions.includes('reply') && (
        <Row>
          <Button
            label={t('reply.open')}
            icon="reply-outline"
            variant="secondary"
            size="small"
            onPress={() => setRepliedReview(review)}
          />
        </Row>
      )}
      {repliedReview && (
        <ReplySheet review={repliedReview} onClose={() => setRepliedReview(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { marginVertical: -spacing.sm, marginRight: -spacing.sm, marginLeft: -spacing.md },
});
