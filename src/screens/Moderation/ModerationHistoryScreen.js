import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PagedList, Row, Screen, ScreenHeader } from '../../components/Common';
import { useDecisions } from '../../hooks/useModeration';
import { Routes } from '../../navigation/routeNames';
import { DecisionCard } from './DecisionCard';
import { useDecisionFeedback } from './useDecisionFeedback';

export function ModerationHistoryScreen({ navigation, route }) {
  const { t } = useTranslation('moderation');
  const query = useDecisions(route.params?.subjectId);
  const { confirmReversal, isReversing } = useDecisionFeedback();

  const renderDecision = ({ item: decision }) => (
    <DecisionCard decision={decision}>
      <Row wrap>
        {decision.reversedAt === null && (
          <Button
            label={t('reversal.label')}
            icon="undo"
            variant="secondary"
            size="small"
            isDisabled={isReversing}
            onPress={() => confirmReversal(decision)}
          />
        )}
        {decision.caseId !== null && (
          <Button
            label={t('history.viewCase')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate(Routes.ModerationCase, { caseId: decision.caseId })}
          />
        )}
      </Row>
    </DecisionCard>
  );

  return (
    <Screen header={<ScreenHeader title={t('history.title')} />} scroll={false}>
      <PagedList
        query={query}
        extraData={isReversing}
        renderItem={renderDecision}
        empty={
          <EmptyState
            artwork={['clipboard', 'scale', 'hourglass']}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
