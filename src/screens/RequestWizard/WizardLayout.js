import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  StepProgress,
} from '../../components/Common';
import { FormError } from '../../components/Form';
import { useFormat } from '../../hooks/useFormat';
import { BudgetStep } from './steps/BudgetStep';
import { DescriptionStep } from './steps/DescriptionStep';
import { QuestionsStep } from './steps/QuestionsStep';
import { ReviewStep } from './steps/ReviewStep';
import { ScheduleStep } from './steps/ScheduleStep';
import { ServiceStep } from './steps/ServiceStep';
import { STEPS } from './wizardSteps';

const DETAIL_STEP_COMPONENTS = {
  questions: QuestionsStep,
  description: DescriptionStep,
  schedule: ScheduleStep,
  budget: BudgetStep,
  review: ReviewStep,
};

/** `wizard` is the result of `useWizardForm`. Without `onBack`, the footer has no Back button. */
export function WizardLayout({ wizard, submitLabel, onBack, isEditing = false }) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const { localizeText } = useFormat();
  const { form, serviceQuery, step, isRevising } = wizard;
  const service = serviceQuery.data;
  const DetailStep = DETAIL_STEP_COMPONENTS[step];

  const header = (
    <ScreenHeader
      title={DetailStep && service ? localizeText(service.name) : t('title')}
      actions={
        <IconButton icon="close" label={t('common:close')} onPress={() => navigation.pop()} />
      }
    />
  );

  const continueLabel = isRevising ? t('backToReview') : t('common:continue');
  const footer = service && (
    <Row>
      {onBack && <Button label={t('common:back')} variant="secondary" onPress={onBack} />}
      <Button
        grow
        label={step === 'review' ? submitLabel : continueLabel}
        isBusy={step === 'review' && form.isSubmitting}
        onPress={form.submit}
      />
    </Row>
  );

  // The key starts each step scrolled to the top, with the keyboard closed.
  return (
    <Screen key={step} header={header} footer={footer}>
      {!isEditing && (
        <StepProgress
          step={STEPS.indexOf(step) + 1}
          stepCount={STEPS.length}
          label={t(`steps.${step}`)}
        />
      )}
      {step === 'review' && <FormError form={form} />}
      {DetailStep ? (
        <QueryView query={serviceQuery} skeleton="rows" isCompact>
          {() => (
            <DetailStep
              form={form}
              service={service}
              content={wizard.reviewedContent}
              isEditing={isEditing}
              onRevise={wizard.reviseStep}
            />
          )}
        </QueryView>
      ) : (
        <ServiceStep form={form} onSelect={wizard.selectService} />
      )}
    </Screen>
  );
}
