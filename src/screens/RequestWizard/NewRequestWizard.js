import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/FeedbackContext';
import { useDraftPhotos } from '../../hooks/usePhotos';
import { useCreateQuoteRequest } from '../../hooks/useQuoteRequests';
import { Routes } from '../../navigation/routeNames';
import { hasEnteredDetails } from './formValues';
import { useBackInterception } from './useBackInterception';
import { useDraftWriter } from './useRequestDraft';
import { useWizardForm } from './useWizardForm';
import { WizardLayout } from './WizardLayout';
import { STEPS } from './wizardSteps';

export function NewRequestWizard({ draft }) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const createQuoteRequest = useCreateQuoteRequest();
  const { removePhotoCopies, renewPhotoUrls } = useDraftPhotos();
  const { saveDraft, closeDraft } = useDraftWriter();

  async function postRequest(content, { getValues, setValue }) {
    const { clientId, serviceId, providerId } = getValues();
    const photoUrls = await renewPhotoUrls(content.photoUrls);
    setValue('photoUrls', photoUrls);
    await createQuoteRequest.mutateAsync({
      ...content,
      photoUrls,
      clientId,
      serviceId,
      providerId,
    });

    await closeDraft();
    await removePhotoCopies([...new Set([...content.photoUrls, ...photoUrls])]);
    showSnackbar(t('sent'));
    const params = { segment: 'requests', filter: 'all' };
    navigation.popTo(Routes.Tabs, { screen: Routes.Requests, params });
  }

  const wizard = useWizardForm({
    initialValues: draft.values,
    initialStep: draft.step,
    onSubmit: postRequest,
  });
  const { step, openStep } = wizard;
  const { getValues, isSubmitting, subscribe } = wizard.form;

  useEffect(() => {
    const saveValues = () => saveDraft({ step, values: getValues() });
    saveValues();
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [getValues, saveDraft, step, subscribe]);

  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const openPreviousStep = previousStep && (() => openStep(previousStep));

  useBackInterception({
    onBack: openPreviousStep,
    canLeave() {
      if (!isSubmitting && hasEnteredDetails(getValues())) showSnackbar(t('draft.saved'));
      return true;
    },
  });

  return <WizardLayout wizard={wizard} submitLabel={t('submit')} onBack={openPreviousStep} />;
}
