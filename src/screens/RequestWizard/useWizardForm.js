import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApiForm } from '../../components/Form';
import { useService } from '../../hooks/useCatalog';
import { buildRequestContent } from './formValues';
import { buildStepSchema, findIncompleteStep, FORM_FIELD_NAMES, STEPS } from './wizardSteps';

/**
 * One form across all steps. `form.submit` validates the current step and then advances; on the
 * review step it calls `onSubmit(content, form)`.
 */
export function useWizardForm({ initialValues, initialStep, onSubmit }) {
  const [step, setStep] = useState(initialStep);
  // True after a jump from the review step, so that Continue returns there.
  const [isRevising, setIsRevising] = useState(false);
  const [serviceId, setServiceId] = useState(initialValues.serviceId);
  const serviceQuery = useService(serviceId);
  const questions = serviceQuery.data?.questions ?? [];
  const schema = buildStepSchema(step, questions);

  const form = useApiForm({
    schema,
    defaultValues: initialValues,
    fieldNames: FORM_FIELD_NAMES,
    onSubmit: (values) =>
      step === 'review'
        ? onSubmit(buildRequestContent(values), form)
        : openStep(isRevising ? 'review' : STEPS[STEPS.indexOf(step) + 1]),
  });

  function openStep(nextStep) {
    form.clearErrors();
    setIsRevising(false);
    setStep(nextStep);
  }

  function reviseStep(revisedStep) {
    setIsRevising(true);
    setStep(revisedStep);
  }

  function selectService(service) {
    if (service.id !== serviceId) {
      setServiceId(service.id);
      form.reset({
        ...form.getValues(),
        clientId: randomUUID(),
        serviceId: service.id,
        answers: {},
      });
    }
    openStep('questions');
  }

  // A resumed draft's dates may have passed, and the server may refuse a field of any step.
  const { errors } = form.formState;
  let reviewedContent = null;
  if (step === 'review' && serviceQuery.data) {
    const values = form.getValues();
    const incompleteStep = findIncompleteStep({ values, errors, questions });
    if (incompleteStep) reviseStep(incompleteStep);
    else reviewedContent = buildRequestContent(schema.parse(values));
  }

  return {
    form,
    serviceQuery,
    step,
    isRevising,
    reviewedContent,
    openStep,
    reviseStep,
    selectService,
  };
}
