import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { StatusTag } from './StatusTag';

export function UserRow({ user, status = 'active', subtitle }) {
  const navigation = useNavigation();
  const { formatDisplayName } = useFormat();
  return (
    <ListRow
      leading={<Avatar user={user} size={40} />}
      title={formatDisplayName(user)}
      subtitle={subtitle}
      trailing={<StatusTag status={status} />}
      onPress={() => navigation.navigate(Routes.ModerationUser, { userId: user.id })}
    />
  );
}
