import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ArtworkTile,
  Button,
  Card,
  EmptyState,
  Row,
  Screen,
  ScreenHeader,
  StepProgress,
  Text,
} from '../../components/Common';
import { useService } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { NewRequestWizard } from './NewRequestWizard';
import { useStoredDraft } from './useRequestDraft';
import { STEPS } from './wizardSteps';

function DraftCard({ draft: { step, values } }) {
  const { t } = useTranslation('wizard');
  const { localizeText } = useFormat();
  const { data: service } = useService(values.serviceId);

  return (
    <Card>
      {service && (
        <Row gap="md">
          <ArtworkTile name={service.artwork} size={48} />
          <Text variant="heading" grow>
            {localizeText(service.name)}
          </Text>
        </Row>
      )}
      {Boolean(values.description) && (
        <Text color="textSecondary" numberOfLines={3}>
          {values.description}
        </Text>
      )}
      <StepProgress
        step={STEPS.indexOf(step) + 1}
        stepCount={STEPS.length}
        label={t(`steps.${step}`)}
      />
    </Card>
  );
}

/** Opens the wizard on `createDraft()`. A stored draft is offered first, so none is overwritten. */
export function DraftGate({ createDraft }) {
  const { t } = useTranslation('wizard');
  const { draft, status, discardDraft, resumeDraft } = useStoredDraft();
  const [newDraft] = useState(createDraft);

  if (draft === undefined) return <Screen />;
  if (draft === null) return <NewRequestWizard draft={newDraft} />;
  if (status === 'resumed') return <NewRequestWizard draft={draft} />;

  const footer = (
    <>
      <Button label={t('draft.resume')} isBusy={status === 'resuming'} onPress={resumeDraft} />
      <Button
        label={t('draft.discard')}
        variant="destructiveText"
        isDisabled={status === 'resuming'}
        onPress={discardDraft}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={footer}>
      <EmptyState
        isCompact
        artwork={['clipboard', 'pen', 'hourglass']}
        title={t('draft.title')}
        message={t('draft.message')}
      />
      <DraftCard draft={draft} />
    </Screen>
  );
}
