import { useTranslation } from 'react-i18next';

import { Button, Card, SwitchRow } from '../../components/Common';
import { ProfileLayout } from '../../components/ProviderProfile/ProfileLayout';
import { AvailabilityCard } from '../../components/ProviderSetup/AvailabilityCard';
import { CompletionChecklist } from '../../components/ProviderSetup/CompletionChecklist';
import { useOwnProviderProfile, useProviderSwitch } from '../../hooks/useProviderProfile';
import { Routes } from '../../navigation/routeNames';
import { SectionRows } from './SectionRows';

export function ProviderEditScreen({ navigation }) {
  const { t } = useTranslation('providerSetup');

  return (
    <ProfileLayout
      query={useOwnProviderProfile()}
      title={t('hub.title')}
      renderFooter={(profile) => (
        <Button
          icon="eye-outline"
          label={t('hub.preview')}
          onPress={() => navigation.navigate(Routes.ProviderProfile, { providerId: profile.id })}
        />
      )}
    >
      {(profile) => (
        <>
          <AvailabilityCard />
          <CompletionChecklist />
          <SectionRows profile={profile} />
          <PauseSwitch profile={profile} />
        </>
      )}
    </ProfileLayout>
  );
}

function PauseSwitch({ profile }) {
  const { t } = useTranslation('providerSetup');
  const [isPaused, setIsPaused] = useProviderSwitch(profile, 'isPaused');

  return (
    <Card padding="none">
      <SwitchRow
        icon="pause-circle-outline"
        tone="neutral"
        title={t('pause.title')}
        subtitle={t('pause.hint')}
        value={isPaused}
        onValueChange={setIsPaused}
      />
    </Card>
  );
}
