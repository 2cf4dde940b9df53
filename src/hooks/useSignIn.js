import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../context/AuthContext';
import { requestCode, verifyCode } from '../services/api/auth';

/** Resolves to `{ resendAvailableAt, isNewCode }`. Within the resend delay, the last code stays valid. */
export function useRequestCode() {
  return useMutation({
    mutationFn: async (email) => {
      try {
        return { ...(await requestCode(email)), isNewCode: true };
      } catch (error) {
        if (error.code === 'code_resend_too_soon') return { ...error.details, isNewCode: false };
        throw error;
      }
    },
  });
}

export function useVerifyCode() {
  const { signIn } = useAuth();

  return useMutation({
    mutationFn: verifyCode,
    onSuccess: ({ token, user }) => signIn({ token, account: user }),
  });
}
