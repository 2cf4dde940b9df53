import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '../../components/Account/DisplayNameField';
import { Button, Logo, OptionCard, Row, Screen, Stack, Text } from '../../components/Common';
import { FormFooter, useApiForm } from '../../components/Form';
import { useAuth } from '../../context/AuthContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { TERMS_VERSION } from '../Legal/documents';
import { LegalLink } from './LegalLink';
import { onboardingSchema } from './schemas';

const ROLE_OPTIONS = [
  { role: 'customer', artwork: 'search' },
  { role: 'provider', artwork: 'toolbox' },
];

export function OnboardingScreen() {
  const { t, i18n } = useTranslation('auth');
  const { signOut } = useAuth();
  const updateAccount = useUpdateAccount();

  const form = useApiForm({
    schema: onboardingSchema,
    defaultValues: { role: 'customer', displayName: '' },
    onSubmit: ({ role, displayName }) =>
      updateAccount.mutateAsync({
        displayName,
        roles: [role],
        locale: i18n.language,
        acceptTerms: true,
        termsVersion: TERMS_VERSION,
      }),
  });

  return (
    <Screen footer={<FormFooter form={form} submitLabel={t('onboarding.submit')} />}>
      <Row justify="between">
        <Logo />
        <Button variant="text" size="small" label={t('signOut.confirm')} onPress={signOut} />
      </Row>
      <Text variant="display" role="heading">
        {t('onboarding.title')}
      </Text>
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => (
          <Stack role="radiogroup" aria-label={t('onboarding.title')}>
            {ROLE_OPTIONS.map(({ role, artwork }) => (
              <OptionCard
                key={role}
                artwork={artwork}
                title={t(`onboarding.roles.${role}.title`)}
                description={t(`onboarding.roles.${role}.description`)}
                isSelected={field.value === role}
                onPress={() => field.onChange(role)}
              />
            ))}
          </Stack>
        )}
      />
      <Text variant="caption" color="textSecondary">
        {t('onboarding.roleHint')}
      </Text>
      <DisplayNameField control={form.control} />
      <Stack gap="none">
        <Text variant="caption" color="textSecondary">
          {t('onboarding.termsNotice')}
        </Text>
        <Row wrap gap="lg">
          <LegalLink document="terms" />
          <LegalLink document="privacy" />
        </Row>
      </Stack>
    </Screen>
  );
}
