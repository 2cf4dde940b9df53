import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Row } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { Routes } from '../../navigation/routeNames';
import { spacing } from '../../theme/tokens';

/** Links to the request and the job that the conversation concerns, and the offer to hire. */
export function ConversationActions({ conversation }) {
  const { t } = useTranslation('chat');
  const { account } = useAuth();
  const { navigate } = useNavigation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const {
    role,
    request: quoteRequest,
    activeJobId,
    providerId,
    isCounterpartReachable,
  } = conversation;
  const isCustomer = role === 'customer';

  const hasRequest = quoteRequest !== null && (isCustomer || quoteRequest.state === 'open');
  const canHire =
    isCustomer && !activeJobId && isCounterpartReachable && account.status === 'active';
  // On a small phone, the keyboard leaves little room for the messages.
  if (isKeyboardVisible || !(hasRequest || activeJobId || canHire)) return null;

  const openRequest = () =>
    navigate(isCustomer ? Routes.RequestDetail : Routes.LeadDetail, { requestId: quoteRequest.id });
  const openJob = () => navigate(Routes.JobDetail, { jobId: activeJobId });
  const hire = () =>
    navigate(Routes.DirectHire, { providerId, serviceId: quoteRequest?.service.id });

  return (
    <Row wrap style={styles.row}>
      {hasRequest && (
        <Button
          size="small"
          grow
          variant="secondary"
          label={t('viewRequest')}
          onPress={openRequest}
        />
      )}
      {Boolean(activeJobId) && (
        <Button size="small" grow variant="secondary" label={t('viewJob')} onPress={openJob} />
      )}
      {canHire && <Button size="small" grow label={t('hire')} onPress={hire} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
