import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../context/AuthContext';
import { requestCode, verifyCode } from '../services/api/auth';

/** Resolves to `{ resendAvailableAt }`, also when a code sent moments ago is still valid. */
export function useRequestCode() {
  return useMutation({
    mutationFn: async (email) => {
      try {
        return await requestCode(email);
      } catch (error) {
        if (error.code === 'code_resend_too_soon') return error.details;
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
