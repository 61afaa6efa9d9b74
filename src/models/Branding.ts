import {z} from 'zod';

export const MAX_WELCOME_TEXT_LENGTH = 80;

const sizePxSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
});

const logoSchema = z.object({
  path: z.string(),
  sizePx: sizePxSchema,
  /** The image without its transparent margins. */
  boundsPx: sizePxSchema.extend({x: z.number(), y: z.number()}),
  /** `opaque` has a background of its own; `dark` and `light` are artwork on transparency. */
  tone: z.enum(['opaque', 'dark', 'light']),
});
export type Logo = z.infer<typeof logoSchema>;

export const brandingSchema = z.object({
  logo: logoSchema.nullable(),
  /** Empty selects the default text. */
  welcomeText: z.string().max(MAX_WELCOME_TEXT_LENGTH),
});
export type Branding = z.infer<typeof brandingSchema>;
