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
import { useDraftAutosave, useLoadedDraft } from '../../hooks/useFormDraft';
import { spacing } from '../../theme/tokens';
import { buildInitialValues, profileFieldNames, profileSchema } from './profileForm';
import { sections } from './sections';
import { SetupExitMenu } from './SetupExitMenu';
import { useSubmitProfile } from './useSubmitProfile';

const DRAFT_STORAGE_NAME = 'providerSetupDraft';

const SECTION_NAMES_BY_STEP = {
  serviceChoice: ['serviceChoice'],
  services: ['services'],
  area: ['area'],
  hours: ['hours'],
  about: ['about', 'contact'],
};
const STEPS = Object.keys(SECTION_NAMES_BY_STEP);

function listValueNames(step) {
  return SECTION_NAMES_BY_STEP[step].flatMap((name) => sections[name].valueNames);
}

export function ProviderSetupScreen() {
  const { account } = useAuth();
  const { searchCenter } = useSearchCenter();
  const [draft] = useLoadedDraft(DRAFT_STORAGE_NAME);
  if (draft === undefined) return <Screen />;

  // A draft's avatar is not restored, because the server deletes an upload that stays unattached.
  const values = draft?.values ?? buildInitialValues(searchCenter);
  return (
    <SetupForm
      initialStep={draft?.step ?? STEPS[0]}
      initialValues={{ ...values, avatarUrl: account.avatarUrl }}
    />
  );
}

function SetupForm({ initialStep, initialValues }) {
  const { t } = useTranslation('providerSetup');
  const showSnackbar = useSnackbar();
  const submitProfile = useSubmitProfile();
  const [step, setStep] = useState(initialStep);
  const stepIndex = STEPS.indexOf(step);
  const isLastStep = stepIndex === STEPS.length - 1;

  const form = useApiForm({
    schema: profileSchema,
    defaultValues: initialValues,
    fieldNames: profileFieldNames,
    // An error from "Continue" then clears as soon as the field is corrected.
    mode: 'onChange',
    onSubmit: async (values) => {
      await submitProfile(values);
      await closeDraft();
      showSnackbar(t('setup.published'));
    },
  });
  const closeDraft = useDraftAutosave(DRAFT_STORAGE_NAME, { form, step });
  const serviceCount = useWatch({ control: form.control, name: 'serviceIds' }).length;

  const openPreviousStep = () => setStep(STEPS[stepIndex - 1]);
  useAndroidBack(stepIndex > 0 ? openPreviousStep : null);

  async function openNextStep() {
    const isValid = await form.trigger(listValueNames(step), { shouldFocus: true });
    if (isValid) setStep(STEPS[stepIndex + 1]);
  }

  async function publishProfile() {
    await form.submit();
    const invalidStep = STEPS.find((each) =>
      listValueNames(each).some((name) => form.getFieldState(name).invalid),
    );
    if (invalidStep) setStep(invalidStep);
  }

  const header = (
    <>
      <ScreenHeader
        title={t('setup.title')}
        hasBackButton={stepIndex > 0}
        onBack={openPreviousStep}
        actions={<SetupExitMenu />}
      />
      <View style={styles.progress}>
        <StepProgress
          step={stepIndex + 1}
          stepCount={STEPS.length}
          label={t(`setup.${step}.label`)}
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
    <Screen key={step} header={header} footer={footer}>
      <Text variant="title" role="heading">
        {t(`setup.${step}.title`)}
      </Text>
      {SECTION_NAMES_BY_STEP[step].map((name) => {
        const { Fields } = sections[name];
        return <Fields key={name} form={form} />;
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
