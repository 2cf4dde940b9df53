import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, ScreenHeader, StepProgress, Text } from '../../components/Common';
import { FormError, useApiForm } from '../../components/Form';
import { useAuth } from '../../context/AuthContext';
import { useSnackbar } from '../../context/FeedbackContext';
import { useSearchCenter } from '../../context/SearchCenterContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { spacing } from '../../theme/tokens';
import { buildInitialValues, profileFieldNames, profileSchema } from './profileForm';
import { sections } from './sections';
import { SetupExitMenu } from './SetupExitMenu';
import { useSubmitProfile } from './useSubmitProfile';

// Each step is named after its first section.
const STEPS = [['serviceChoice'], ['services'], ['area'], ['hours'], ['about', 'contact']];

const listValueNames = (step) => step.flatMap((name) => sections[name].valueNames);

export function ProviderSetupScreen() {
  const { t } = useTranslation('providerSetup');
  const { account } = useAuth();
  const { searchCenter } = useSearchCenter();
  const showSnackbar = useSnackbar();
  const submitProfile = useSubmitProfile();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const form = useApiForm({
    schema: profileSchema,
    defaultValues: buildInitialValues({ account, searchCenter }),
    fieldNames: profileFieldNames,
    // An error from "Continue" then clears as soon as the field is corrected.
    mode: 'onChange',
    onSubmit: async (values) => {
      await submitProfile(values);
      showSnackbar(t('setup.published'));
    },
  });
  const serviceCount = useWatch({ control: form.control, name: 'serviceIds' }).length;

  const openPreviousStep = () => setStepIndex(stepIndex - 1);
  useAndroidBack(stepIndex > 0 ? openPreviousStep : null);

  async function openNextStep() {
    const isValid = await form.trigger(listValueNames(step), { shouldFocus: true });
    if (isValid) setStepIndex(stepIndex + 1);
  }

  async function publishProfile() {
    await form.submit();
    const invalidStepIndex = STEPS.findIndex((each) =>
      listValueNames(each).some((name) => form.getFieldState(name).invalid),
    );
    if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
  }

  const header = (
    <>
      <ScreenHeader
        title={t('setup.title')}
        hasBackButton={stepIndex > 0}
        onBack={openPreviousStep}
        actions={<SetupExitMenu hasUnsavedChanges={form.hasUnsavedChanges} />}
      />
      <View style={styles.progress}>
        <StepProgress
          step={stepIndex + 1}
          stepCount={STEPS.length}
          label={t(`setup.${step[0]}.label`)}
        />
      </View>
    </>
  );
  const footer = (
    <>
      <FormError form={form} />
      {stepIndex === 0 && serviceCount > 0 && (
        <Text variant="label" color="accent" align="center" aria-live="polite">
          {t('services.selected', { count: serviceCount })}
        </Text>
      )}
      <Button
        label={isLastStep ? t('setup.finish') : t('common:continue')}
        isBusy={form.isSubmitting}
        onPress={isLastStep ? publishProfile : openNextStep}
      />
    </>
  );

  // The key starts each step scrolled to the top.
  return (
    <Screen key={stepIndex} header={header} footer={footer}>
      <Text variant="title" role="heading">
        {t(`setup.${step[0]}.title`)}
      </Text>
      {step.map((name) => {
        const { Fields } = sections[name];
        return <Fields key={name} form={form} />;
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
