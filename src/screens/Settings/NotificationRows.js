import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useSnackbar } from '../../context/FeedbackContext';
import { useUpdateAccount } from '../../hooks/useAccount';

/** Toggles the account's field `name`. It shows the new value at once and reverts on a failure. */
function AccountSwitchRow({ name, icon }) {
  const { t } = useTranslation('settings');
  const { account } = useAuth();
  const showSnackbar = useSnackbar();
  const { mutate: updateAccount, isPending, variables } = useUpdateAccount();

  const showError = (error) => showSnackbar(error.message, { tone: 'error' });

  return (
    <SwitchRow
      icon={icon}
      title={t(`${name}.title`)}
      subtitle={t(`${name}.subtitle`)}
      value={isPending ? variables[name] : account[name]}
      onValueChange={(value) => updateAccount({ [name]: value }, { onError: showError })}
    />
  );
}

export function NotificationRows() {
  const { t } = useTranslation('notifications');

  return (
    <RowGroup title={t('title')}>
      <AccountSwitchRow name="bannersEnabled" icon="bell-ring-outline" />
      <AccountSwitchRow name="emailsEnabled" icon="email-outline" />
    </RowGroup>
  );
}
