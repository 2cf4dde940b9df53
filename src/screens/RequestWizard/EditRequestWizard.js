import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '../../components/Form';
import { useSnackbar } from '../../context/FeedbackContext';
import { useUpdateQuoteRequest } from '../../hooks/useQuoteRequests';
import { buildEditValues } from './formValues';
import { useBackInterception } from './useBackInterception';
import { useWizardForm } from './useWizardForm';
import { WizardLayout } from './WizardLayout';

/** Opens on the review step, from which each of the other steps is revised. */
export function EditRequestWizard({ quoteRequest }) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const updateQuoteRequest = useUpdateQuoteRequest(quoteRequest.id);
  const [initialValues] = useState(() => buildEditValues(quoteRequest));

  async function saveRequest(content) {
    await updateQuoteRequest.mutateAsync(content);
    showSnackbar(t('saved'));
    navigation.pop();
  }

  const wizard = useWizardForm({ initialValues, initialStep: 'review', onSubmit: saveRequest });
  const { form, step } = wizard;

  const hasChanges = () => JSON.stringify(form.getValues()) !== JSON.stringify(initialValues);
  useBackInterception(form, {
    onBack: step === 'review' ? undefined : form.submit,
    canLeave: () => !hasChanges() || confirmDiscard(),
  });

  return <WizardLayout wizard={wizard} submitLabel={t('common:save')} isEditing />;
}
