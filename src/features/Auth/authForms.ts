import { object, string } from 'yup';

// The server's limits.
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 200;

/** A key of `validation` in the auth namespace. */
export type AuthValidationKey = 'emailRequired' | 'emailInvalid' | 'passwordRequired';

const emailSchema = string()
  .trim()
  .required('emailRequired' satisfies AuthValidationKey)
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'emailInvalid' satisfies AuthValidationKey,
    excludeEmptyString: true,
  });

export const signInFormSchema = object({
  email: emailSchema,
  password: string().required('passwordRequired' satisfies AuthValidationKey),
});

export const passwordResetFormSchema = object({ email: emailSchema });
