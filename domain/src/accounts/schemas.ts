import { z } from 'zod';

import { localeSchema } from '../common/locales';
import { idSchema } from '../common/schemas';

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

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
