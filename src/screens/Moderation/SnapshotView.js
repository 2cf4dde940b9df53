import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Stack, Stars, Text } from '../../components/Common';
import { PhotoStrip } from '../../components/Photos/PhotoStrip';

const PREVIEW_LINE_COUNT = 3;

/** Quotes reported content. A preview is truncated and has no buttons, for a pressable card. */
export function SnapshotView({ snapshot, isPreview = false }) {
  const { t } = useTranslation('moderation');
  const { title, text, stars, photoUrls, quoteMessage, requestDescription } = snapshot;
  const numberOfLines = isPreview ? PREVIEW_LINE_COUNT : undefined;
  const relatedTexts = Object.entries({ quoteMessage, requestDescription }).filter(
    ([, value]) => value,
  );
  const hasPhotos = photoUrls.length > 0;
  const isEmpty = !title && !text && !stars && !hasPhotos;

  return (
    <Card tone="muted" padding="md" gap="sm">
      {isEmpty && <Text color="textSecondary">{t('snapshot.erased')}</Text>}
      {Boolean(stars) && <Stars value={stars} size={16} />}
      {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
      {Boolean(text) && <Text numberOfLines={numberOfLines}>{text}</Text>}
      {relatedTexts.map(([name, value]) => (
        <Stack key={name} gap="none">
          <Text variant="label" color="textSecondary">
            {t(`snapshot.${name}`)}
          </Text>
          <Text numberOfLines={numberOfLines}>{value}</Text>
        </Stack>
      ))}
      {!isPreview && <PhotoStrip urls={photoUrls} />}
      {isPreview && hasPhotos && (
        <Row gap="xs">
          <Icon name="image-multiple-outline" size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('snapshot.photoCount', { count: photoUrls.length })}
          </Text>
        </Row>
      )}
    </Card>
  );
}
