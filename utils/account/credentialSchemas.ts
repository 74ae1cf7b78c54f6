import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.')
  .pipe(z.email('That doesn’t look like an email address.'));

export const resetPasswordFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export function createEmailChangeFormSchema(currentEmail: string): typeof signInFormSchema {
  return signInFormSchema.refine(({ email }) => email !== currentEmail, {
    path: ['email'],
    message: 'That’s already your email.',
  });
}

export const signUpFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});
