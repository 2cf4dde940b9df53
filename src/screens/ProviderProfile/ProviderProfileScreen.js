import { useTranslation } from 'react-i18next';

import { Button, OverflowMenu, Section, Text } from '../../components/Common';
import { PortfolioCarousel } from '../../components/Portfolio/PortfolioCarousel';
import { ProfileLayout } from '../../components/ProviderProfile/ProfileLayout';
import { ProviderReviewsSection } from '../../components/Reviews/ProviderReviewsSection';
import { FavoriteButton } from '../../components/Search/FavoriteButton';
import { useAuth } from '../../context/AuthContext';
import { useProvider } from '../../hooks/useProviderProfile';
import { useUserSafetyActions } from '../../hooks/useSafetyActions';
import { Routes } from '../../navigation/routeNames';
import { AboutSection } from './AboutSection';
import { AreaSection } from './AreaSection';
import { ContactActions } from './ContactActions';
import { HoursSection } from './HoursSection';
import { ProviderFigures } from './ProviderFigures';
import { ServiceRows } from './ServiceRows';

export function ProviderProfileScreen({ navigation, route }) {
  const { providerId, serviceId } = route.params;
  const { t } = useTranslation('providerProfile');
  const isOwnProfile = useAuth().account.id === providerId;

  function requestQuote(selectedServiceId) {
    navigation.navigate(Routes.RequestWizard, { providerId, serviceId: selectedServiceId });
  }

  function renderFooter(provider) {
    if (!isOwnProfile) {
      return (
        <ContactActions provider={provider} serviceId={serviceId} onRequestQuote={requestQuote} />
      );
    }
    return (
      <>
        <Text variant="caption" color="textSecondary" align="center">
          {t('preview')}
        </Text>
        <Button
          icon="pencil-outline"
          label={t('edit')}
          onPress={() => navigation.popTo(Routes.ProviderEdit)}
        />
      </>
    );
  }

  return (
    <ProfileLayout
      query={useProvider(providerId)}
      renderActions={(provider) =>
        !isOwnProfile && <HeaderActions provider={provider} onBlocked={navigation.goBack} />
      }
      renderFooter={renderFooter}
    >
      {(provider) => (
        <>
          <ProviderFigures provider={provider} />
          <Section title={t('services')}>
            <ServiceRows
              services={provider.services}
              onSelect={isOwnProfile ? undefined : requestQuote}
            />
          </Section>
          <PortfolioCarousel items={provider.portfolio} canReport={!isOwnProfile} />
          <AboutSection provider={provider} />
          <ProviderReviewsSection provider={provider} />
          <HoursSection provider={provider} />
          <AreaSection provider={provider} />
        </>
      )}
    </ProfileLayout>
  );
}

function HeaderActions({ provider, onBlocked }) {
  const safetyItems = useUserSafetyActions(provider, { onBlocked });
  return (
    <>
      <FavoriteButton providerId={provider.id} variant="outlined" />
      <OverflowMenu items={safetyItems} />
    </>
  );
}
