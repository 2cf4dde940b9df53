import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PagedList, Row, Screen, ScreenHeader } from '../../components/Common';
import { useDecisions } from '../../hooks/useModeration';
import { Routes } from '../../navigation/routeNames';
import { DecisionCard } from './DecisionCard';
import { useDecisionFeedback } from './useDecisionFeedback';

function DecisionActions({ decision }) {
  const { t } = useTranslation('moderation');
  const { navigate } = useNavigation();
  const { confirmReversal, isReversing } = useDecisionFeedback();
  const { caseId, subject } = decision;
  const isReversible = decision.reversedAt === null;

  const openCase = () => navigate(Routes.ModerationCase, { caseId });
  const openUser = () => navigate(Routes.ModerationUser, { userId: subject.id });

  return (
    <Row wrap>
      {isReversible && (
        <Button
          label={t('reversal.label')}
          icon="undo"
          variant="secondary"
          size="small"
          isBusy={isReversing}
          onPress={() => confirmReversal(decision)}
        />
      )}
      <Button
        label={t(caseId ? 'history.viewCase' : 'history.viewUser')}
        variant={isReversible ? 'text' : 'secondary'}
        size="small"
        onPress={caseId ? openCase : openUser}
      />
    </Row>
  );
}

// The key keeps a recycled row from inheriting another decision's state.
const renderDecision = ({ item }) => (
  <DecisionCard decision={item}>
    <DecisionActions key={item.id} decision={item} />
  </DecisionCard>
);

export function ModerationHistoryScreen({ route }) {
  const { t } = useTranslation('moderation');
  const query = useDecisions(route.params?.subjectId);

  return (
    <Screen header={<ScreenHeader title={t('history.title')} />} scroll={false}>
      <PagedList
        query={query}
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
