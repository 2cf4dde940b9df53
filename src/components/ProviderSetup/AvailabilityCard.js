import { useTranslation } from 'react-i18next';

import { useOwnProviderProfile, useProviderSwitch } from '../../hooks/useProviderProfile';
import { radii } from '../../theme/tokens';
import { Card, Notice, QueryView, Skeleton, SkeletonBlock, SwitchRow } from '../Common';

/** The signed-in provider's "available now" switch, or the way to resume a paused listing. */
export function AvailabilityCard() {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={76} radius={radii.card} />
    </Skeleton>
  );
  return (
    <QueryView query={useOwnProviderProfile()} skeleton={skeleton} isCompact>
      {(profile) => <AvailabilitySwitch profile={profile} />}
    </QueryView>
  );
}

function AvailabilitySwitch({ profile }) {
  const { t } = useTranslation('providerSetup');
  const [isAvailable, setIsAvailable] = useProviderSwitch(profile, 'availableNow');
  const [isPaused, setIsPaused] = useProviderSwitch(profile, 'isPaused');

  if (isPaused) {
    return (
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        title={t('pause.noticeTitle')}
        message={t('pause.hint')}
        action={{ label: t('pause.resume'), onPress: () => setIsPaused(false) }}
      />
    );
  }
  return (
    <Card tone={isAvailable ? 'accent' : 'plain'} padding="xs">
      <SwitchRow
        artwork={isAvailable ? 'voltage' : 'hourglass'}
        title={t('availability.title')}
        subtitle={t(isAvailable ? 'availability.on' : 'availability.off')}
        value={isAvailable}
        onValueChange={setIsAvailable}
      />
    </Card>
  );
}
