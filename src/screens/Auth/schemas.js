import { z } from 'zod';

import { displayNameSchema } from '../../components/Account/DisplayNameField';

export const emailSchema = z.object({
  email: z
    .string()
    .trim()
    // A Turkish keyboard capitalizes a leading "i" as "İ".
    .overwrite((email) => email.replaceAll('İ', 'i').toLowerCase())
    // Only the outline is checked here. The server decides which addresses are valid.
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'auth:welcome.emailInvalid' })),
});

export const onboardingSchema = z.object({
  role: z.string(),
  displayName: displayNameSchema,
});
