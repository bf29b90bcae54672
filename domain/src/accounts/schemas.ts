import { z } from 'zod';

import { localeSchema } from '../common/locales';
import { createTextInputSchema, idSchema, nameInputSchema } from '../common/schemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 500;

export const themeSchema = z.enum(['standard', 'manga']);
export type Theme = z.infer<typeof themeSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  locale: localeSchema,
  theme: themeSchema,
});
export type User = z.infer<typeof userSchema>;

export const accountSchema = userSchema.extend({ hasPassword: z.boolean() });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const magicLinkSessionSchema = sessionSchema.extend({
  /** True when this link first proved the address, which discards the password set before it. */
  isPasswordCleared: z.boolean(),
});
export type MagicLinkSession = z.infer<typeof magicLinkSessionSchema>;

/** Addresses are stored and compared in lower case, without outer spaces. */
export const emailInputSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).email();

const passwordInputSchema = createTextInputSchema(MAX_PASSWORD_LENGTH);
export const newPasswordInputSchema = passwordInputSchema.min(MIN_PASSWORD_LENGTH);

export const linkTokenInputSchema = z.object({ token: z.string().min(1).max(MAX_TOKEN_LENGTH) });

export const linkRequestInputSchema = z.object({ email: emailInputSchema });

export const loginInputSchema = z.object({
  email: emailInputSchema,
  password: passwordInputSchema.min(1),
});
export type LoginInput = z.output<typeof loginInputSchema>;

export const registerInputSchema = z.object({
  email: emailInputSchema,
  password: newPasswordInputSchema,
  displayName: nameInputSchema,
  locale: localeSchema.default('en'),
  theme: themeSchema.default('standard'),
});
export type RegisterInput = z.output<typeof registerInputSchema>;

export const updateProfileInputSchema = z
  .object({ displayName: nameInputSchema, locale: localeSchema, theme: themeSchema })
  .partial();
export type UpdateProfileInput = z.output<typeof updateProfileInputSchema>;

/** `currentPassword` is ignored for an account that has no password. */
export const passwordConfirmationInputSchema = z.object({
  currentPassword: passwordInputSchema.default(''),
});

export const changePasswordInputSchema = passwordConfirmationInputSchema.extend({
  newPassword: newPasswordInputSchema,
});
export type ChangePasswordInput = z.output<typeof changePasswordInputSchema>;

export const resetPasswordInputSchema = linkTokenInputSchema.extend({
  newPassword: newPasswordInputSchema,
});
export type ResetPasswordInput = z.output<typeof resetPasswordInputSchema>;
