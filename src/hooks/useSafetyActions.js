import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../context/AuthContext';
import { Routes } from '../navigation/routeNames';
import { useFormat } from './useFormat';
import { useRunAction } from './useRunAction';
import { useBlockUser, useUnblockUser } from './useSafety';

/** Returns `confirmBlock(user)` and `confirmUnblock(user)`, which resolve to true on success. */
export function useBlockActions() {
  const { t } = useTranslation('safety');
  const { formatDisplayName } = useFormat();

  const runAction = useRunAction();
  const mutations = { block: useBlockUser(), unblock: useUnblockUser() };

  function confirmAction(action, user) {
    return runAction(() => mutations[action].mutateAsync(user.id), {
      confirmation: {
        title: t(`${action}.title`, { name: formatDisplayName(user) }),
        message: t(`${action}.message`),
        confirmLabel: t(`${action}.label`),
        isDestructive: action === 'block',
      },
      successMessage: t(`${action}.success`),
    });
  }

  return {
    confirmBlock: (user) => confirmAction('block', user),
    confirmUnblock: (user) => confirmAction('unblock', user),
  };
}

/**
 * Returns the Report and Block items of an OverflowMenu. There are none while `user` is undefined,
 * for a deleted user and for the signed-in user.
 *
 * @param {{ id: string, displayName: string | null } | undefined} user
 * @param {object} [options]
 * @param {boolean} [options.isBlocked] Offers Unblock instead of Block.
 * @param {() => void} [options.onBlocked] For a screen that a block makes unavailable.
 */
export function useUserSafetyActions(user, { isBlocked = false, onBlocked } = {}) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const { account } = useAuth();
  const { confirmBlock, confirmUnblock } = useBlockActions();
  if (!user?.displayName || user.id === account.id) return [];

  const reportItem = {
    label: t('report.label'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate(Routes.Report, { targetType: 'user', targetId: user.id }),
  };
  const unblockItem = {
    label: t('unblock.label'),
    icon: 'account-check-outline',
    onPress: () => confirmUnblock(user),
  };
  const blockItem = {
    label: t('block.label'),
    icon: 'account-cancel-outline',
    isDestructive: true,
    onPress: async () => {
      if ((await confirmBlock(user)) && navigation.isFocused()) onBlocked?.();
    },
  };
  return [reportItem, isBlocked ? unblockItem : blockItem];
}
