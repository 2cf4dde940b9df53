import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components/Common';
import { useDecideCase } from '../../hooks/useModeration';
import { useDecisionFeedback } from './useDecisionFeedback';

export function CaseActions({ moderationCase, onSuspend }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { mutateAsync, isPending, variables } = useDecideCase();
  const { announceDecision } = useDecisionFeedback();
  const canHide = moderationCase.allowedActions.includes('hide');
  const canSuspend = moderationCase.allowedActions.includes('suspend');

  const getButtonProps = (action) => ({
    label: t(`actions.${action}`),
    grow: true,
    isBusy: isPending && variables.action === action,
    isDisabled: isPending,
    onPress: async () => {
      const isDecided = await announceDecision(mutateAsync({ caseId: moderationCase.id, action }));
      if (isDecided && navigation.isFocused()) navigation.goBack();
    },
  });
  const suspendProps = { label: t('actions.suspend'), isDisabled: isPending, onPress: onSuspend };

  return (
    <>
      {/* The previous decision's Undo snackbar covers this row, so it holds the rarest action. */}
      {canHide && canSuspend && <Button variant="destructiveText" size="small" {...suspendProps} />}
      <Row>
        <Button variant="secondary" {...getButtonProps('dismiss')} />
        {canHide && <Button {...getButtonProps('hide')} />}
        {!canHide && canSuspend && <Button variant="destructive" grow {...suspendProps} />}
      </Row>
    </>
  );
}
