import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useOpeningLabel } from '../../hooks/useOpeningLabel';
import { radii } from '../../theme/tokens';
import { formatDistrictName } from '../../utils/placeName';
import { joinDetails } from '../../utils/text';
import { Avatar, Row, Skeleton, SkeletonBlock, Stack, Tag, Text, VerifiedBadge } from '../Common';

export const AVATAR_SIZE = 104;

/** The avatar, name, area and availability of a public or own `profile`. */
export function ProfileIdentity({ profile }) {
  const { t } = useTranslation('providerProfile');
  const { formatDisplayName, formatDistance } = useFormat();
  const details = joinDetails([
    formatDistrictName(profile),
    t('serves', { radius: profile.radiusKm }),
    Number.isFinite(profile.distanceKm) &&
      t('away', { distance: formatDistance(profile.distanceKm) }),
  ]);

  return (
    <Stack gap="sm" align="center">
      <Avatar user={profile} size={AVATAR_SIZE} hasRing />
      <Stack gap="xs" align="center">
        <Row gap="xs">
          <Text variant="title" role="heading" align="center">
            {formatDisplayName(profile)}
          </Text>
          {profile.verified && <VerifiedBadge size={22} />}
        </Row>
        <Text variant="caption" color="textSecondary" align="center">
          {details}
        </Text>
      </Stack>
      <StatusTag profile={profile} />
    </Stack>
  );
}

function StatusTag({ profile }) {
  const { t } = useTranslation('providerProfile');
  const formatOpeningLabel = useOpeningLabel();
  const openingLabel = formatOpeningLabel(profile.openingStatus);

  if (profile.isPaused) return <Tag tone="warning" icon="pause" label={t('paused')} />;
  if (profile.isInRange === false) {
    return <Tag tone="warning" icon="map-marker-off-outline" label={t('outOfRange')} />;
  }
  if (profile.availableNow) return <Tag tone="success" hasDot label={t('availableNow')} />;
  return openingLabel && <Tag icon="clock-outline" label={openingLabel} />;
}

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <Stack align="center">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
        <SkeletonBlock width={180} height={22} />
        <SkeletonBlock width={240} />
      </Stack>
      <SkeletonBlock height={68} radius={radii.card} />
      <SkeletonBlock height={160} radius={radii.card} />
      <SkeletonBlock height={160} radius={radii.card} />
    </Skeleton>
  );
}
