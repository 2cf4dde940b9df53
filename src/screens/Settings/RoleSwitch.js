import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ArtworkTile, ListRow, RowGroup, SegmentedControl, Spinner } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { SELECTABLE_ROLES } from '../../hooks/useActiveRole';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';

const ARTWORK_BY_ROLE = { customer: 'search', provider: 'toolbox' };

/** Switches between the account's two roles, or offers the role that it lacks. */
export function RoleSwitch() {
  const { t } = useTranslation('settings');
  const { account, activeRole, switchRole } = useAuth();
  const showError = useErrorSnackbar();
  const { mutate: selectRole, isPending } = useMutation({
    mutationFn: switchRole,
    onError: showError,
  });
  const missingRole = SELECTABLE_ROLES.find((role) => !account.roles.includes(role));

  if (missingRole) {
    return (
      <RowGroup>
        <ListRow
          leading={<ArtworkTile name={ARTWORK_BY_ROLE[missingRole]} size={48} />}
          title={t(`role.add.${missingRole}`)}
          subtitle={t(`auth:onboarding.roles.${missingRole}.description`)}
          trailing={isPending && <Spinner />}
          hasChevron={!isPending}
          disabled={isPending}
          onPress={() => selectRole(missingRole)}
        />
      </RowGroup>
    );
  }
  return (
    <SegmentedControl
      label={t('role.label')}
      options={SELECTABLE_ROLES.map((role) => ({ value: role, label: t(`role.${role}`) }))}
      value={activeRole}
      onChange={selectRole}
    />
  );
}
