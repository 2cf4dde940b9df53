import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { StatusTag } from './StatusTag';

/** Opens the user's moderation page. Other props go to ListRow. */
export function UserRow({ user, status = 'active', ...rowProps }) {
  const navigation = useNavigation();
  const { formatDisplayName } = useFormat();
  return (
    <ListRow
      leading={<Avatar user={user} size={40} />}
      title={formatDisplayName(user)}
      trailing={<StatusTag status={status} />}
      onPress={() => navigation.navigate(Routes.ModerationUser, { userId: user.id })}
      {...rowProps}
    />
  );
}
