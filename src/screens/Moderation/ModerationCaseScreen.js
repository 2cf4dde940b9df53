import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  Section,
  Stack,
  Text,
} from '../../components/Common';
import { useCase, useDecideCase } from '../../hooks/useModeration';
import { CaseActions } from './CaseActions';
import { CaseReports } from './CaseReports';
import { DecisionCard } from './DecisionCard';
import { MessageContext } from './MessageContext';
import { ReviewContext } from './ReviewContext';
import { SnapshotView } from './SnapshotView';
import { SuspensionSheet } from './SuspensionSheet';
import { UserRow } from './UserRow';

function CaseContent({ moderationCase }) {
  const { t } = useTranslation('moderation');
  const { state, targetType, sanctions } = moderationCase;

  return (
    <>
      {state !== 'open' && <Notice message={t(`case.states.${state}`)} />}
      <Card padding="none" gap="none">
        <UserRow
          user={moderationCase.subject}
          status={moderationCase.subjectStatus}
          subtitle={t('queue.sanctionCount', { count: moderationCase.sanctionCount })}
        />
        <Divider />
        <Stack padding="lg" gap="sm">
          <Text variant="label" color="textSecondary">
            {t('case.snapshotTitle', { context: targetType })}
          </Text>
          <SnapshotView snapshot={moderationCase.snapshot} />
        </Stack>
      </Card>
      <CaseReports moderationCase={moderationCase} />
      {moderationCase.messages.length > 0 && <MessageContext moderationCase={moderationCase} />}
      {moderationCase.review && <ReviewContext moderationCase={moderationCase} />}
      {sanctions.length > 0 && (
        <Section title={t('case.sanctionsTitle')} gap="sm">
          {sanctions.map((decision) => (
            <DecisionCard key={decision.id} decision={decision} />
          ))}
        </Section>
      )}
    </>
  );
}

export function ModerationCaseScreen({ navigation, route }) {
  const { t } = useTranslation('moderation');
  const { caseId } = route.params;
  const query = useCase(caseId);
  const decideCase = useDecideCase();
  const [isSuspensionOpen, setIsSuspensionOpen] = useState(false);
  const moderationCase = query.data;

  async function suspendSubject({ reason }) {
    await decideCase.mutateAsync({ caseId, action: 'suspend', reason });
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('case.title', { context: moderationCase?.targetType })} />}
      onRefresh={query.refetch}
      footer={
        moderationCase?.state === 'open' && (
          <CaseActions
            moderationCase={moderationCase}
            onSuspend={() => setIsSuspensionOpen(true)}
          />
        )
      }
    >
      <QueryView query={query}>{(data) => <CaseContent moderationCase={data} />}</QueryView>
      {isSuspensionOpen && (
        <SuspensionSheet
          user={moderationCase.subject}
          hidesContent={moderationCase.targetType !== 'user'}
          onSubmit={suspendSubject}
          onClose={() => setIsSuspensionOpen(false)}
        />
      )}
    </Screen>
  );
}
