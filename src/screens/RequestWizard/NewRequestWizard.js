import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../../context/AuthContext';
import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import { copyAttachedPhotos, useDraftPhotos } from '../../hooks/usePhotos';
import { useCreateQuoteRequest } from '../../hooks/useQuoteRequests';
import { Routes } from '../../navigation/routeNames';
import { hasEnteredDetails } from './formValues';
import { useBackInterception } from './useBackInterception';
import { useRequestAutosave } from './useRequestDraft';
import { useWizardForm } from './useWizardForm';
import { WizardLayout } from './WizardLayout';
import { STEPS } from './wizardSteps';

export function NewRequestWizard({ draft }) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const { activeRole } = useAuth();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const createQuoteRequest = useCreateQuoteRequest();
  const { removePhotoCopies, renewPhotoUrls } = useDraftPhotos();

  // The provider role has no Requests tab, and reaches the wizard through a customer chat or a link.
  function openPostedRequest(requestId) {
    if (activeRole === 'customer') {
      const params = { segment: 'requests', filter: 'all' };
      navigation.popTo(Routes.Tabs, { screen: Routes.Requests, params });
    } else {
      navigation.replace(Routes.RequestDetail, { requestId });
    }
  }

  async function postRequest(content, { getValues, setValue }) {
    const { clientId, serviceId, providerId, attachedPhotoUrls = [] } = getValues();
    const renewedUrls = await renewPhotoUrls(content.photoUrls);
    const photoUrls = await copyAttachedPhotos(renewedUrls, attachedPhotoUrls);
    // A retry then sends the same photos.
    setValue('photoUrls', photoUrls);
    const { quoteRequest, hasUnappliedChanges } = await createQuoteRequest.mutateAsync({
      ...content,
      photoUrls,
      clientId,
      serviceId,
      providerId,
    });

    await closeDraft();
    await removePhotoCopies([...new Set([...content.photoUrls, ...photoUrls])]);
    if (hasUnappliedChanges) {
      confirm({
        title: t('alreadySent.title'),
        message: t('alreadySent.message'),
        confirmLabel: t('common:done'),
        hasCancelButton: false,
      });
    } else {
      showSnackbar(t('sent'));
    }
    openPostedRequest(quoteRequest.id);
  }

  const wizard = useWizardForm({
    initialValues: draft.values,
    initialStep: draft.step,
    onSubmit: postRequest,
  });
  const { step, openStep } = wizard;
  const closeDraft = useRequestAutosave(wizard);

  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const openPreviousStep = previousStep && (() => openStep(previousStep));

  useBackInterception(wizard.form, {
    onBack: openPreviousStep,
    canLeave() {
      if (hasEnteredDetails(wizard.form.getValues())) showSnackbar(t('draft.saved'));
      return true;
    },
  });

  return <WizardLayout wizard={wizard} submitLabel={t('submit')} onBack={openPreviousStep} />;
}
