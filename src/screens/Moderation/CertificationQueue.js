import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Divider,
  EmptyState,
  PagedList,
  Photo,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components/Common';
import { PhotoStrip } from '../../components/Photos/PhotoStrip';
import { PhotoViewer } from '../../components/Photos/PhotoViewer';
import { useFormat } from '../../hooks/useFormat';
import { useDecideCertification, usePendingCertifications } from '../../hooks/useModeration';
import { radii } from '../../theme/tokens';
import { useDecisionFeedback } from './useDecisionFeedback';
import { UserRow } from './UserRow';

const BUTTON_VARIANTS = { reject: 'secondary', verify: 'primary' };

function CertificationCard({ certification }) {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormat();
  const [viewedIndex, setViewedIndex] = useState(null);
  const { mutateAsync, isPending, variables } = useDecideCertification();
  const { announceDecision } = useDecisionFeedback();
  const { id: itemId, version, title, description, documentUrl } = certification;

  return (
    <Card padding="none" gap="none" role="group" aria-label={title}>
      <UserRow
        user={certification.provider}
        subtitle={formatRelativeTime(certification.createdAt)}
      />
      <Divider />
      <Stack padding="lg">
        <Stack gap="none">
          <Text variant="heading">{title}</Text>
          {Boolean(description) && <Text color="textSecondary">{description}</Text>}
        </Stack>
        <Touchable aria-label={t('certifications.viewDocument')} onPress={() => setViewedIndex(0)}>
          <Photo url={documentUrl} contentFit="contain" style={styles.document} />
        </Touchable>
        <PhotoStrip urls={certification.photoUrls} size={64} />
        <Row>
          {Object.entries(BUTTON_VARIANTS).map(([action, variant]) => (
            <Button
              key={action}
              label={t(`actions.${action}`)}
              variant={variant}
              grow
              isBusy={isPending && variables.action === action}
              isDisabled={isPending}
              onPress={() => announceDecision(mutateAsync({ itemId, action, version }))}
            />
          ))}
        </Row>
      </Stack>
      <PhotoViewer urls={[documentUrl]} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </Card>
  );
}

export function CertificationQueue() {
  const { t } = useTranslation('moderation');
  return (
    <PagedList
      query={usePendingCertifications()}
      // The key keeps a recycled row from inheriting another certification's state.
      renderItem={({ item }) => <CertificationCard key={item.id} certification={item} />}
      empty={
        <EmptyState
          artwork={['medal', 'check', 'sparkles']}
          title={t('certifications.emptyTitle')}
          message={t('certifications.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  document: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.control },
});
