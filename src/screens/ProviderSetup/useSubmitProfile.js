import { useAuth } from '../../context/AuthContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useSaveProviderProfile } from '../../hooks/useProviderProfile';
import { toProfileBody } from './profileForm';

/** Returns a function that saves parsed profile values, and the avatar if they include a new one. */
export function useSubmitProfile() {
  const { account } = useAuth();
  const updateAccount = useUpdateAccount();
  const saveProfile = useSaveProviderProfile();

  return async ({ avatarUrl, ...values }) => {
    // The avatar goes first, because a saved profile ends the setup screen.
    if (avatarUrl !== undefined && avatarUrl !== account.avatarUrl) {
      await updateAccount.mutateAsync({ avatarUrl });
    }
    await saveProfile.mutateAsync(toProfileBody(values));
  };
}
