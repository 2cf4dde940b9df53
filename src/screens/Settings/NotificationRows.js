import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useRunAction } from '../../hooks/useRunAction';

/** Toggles the account's field `name`. It shows the new value at once and reverts on a failure. */
function AccountSwitchRow({ name, icon }) {
  const { t } = useTranslation('settings');
  const { account } = useAuth();
  const runAction = useRunAction();
  const { mutateAsync: updateAccount, isPending, variables } = useUpdateAccount();

  return (
    <SwitchRow
      icon={icon}
      title={t(`${name}.title`)}
      subtitle={t(`${name}.subtitle`)}
      value={isPending ? variables[name] : account[name]}
      onValueChange={(value) => runAction(() => updateAccount({ [name]: value }))}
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
