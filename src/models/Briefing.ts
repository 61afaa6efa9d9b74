import {z} from 'zod';

import {i18n} from '@/i18n';

export const MAX_BRIEFING_LENGTH = 600;

/** In playing order. */
export const BRIEFING_SLOTS = ['departure', 'midflight', 'arrival'] as const;
export const briefingSlotSchema = z.enum(BRIEFING_SLOTS);
export type BriefingSlot = z.infer<typeof briefingSlotSchema>;

const briefingSchema = z.object({
  text: z
    .string()
    .max(
      MAX_BRIEFING_LENGTH,
      i18n.t('briefings.tooLong', {limit: MAX_BRIEFING_LENGTH}),
    ),
  enabled: z.boolean(),
  /** Null selects the device's default voice. */
  voiceId: z.string().nullable(),
});
export type Briefing = z.infer<typeof briefingSchema>;

export const briefingsSchema = z.record(briefingSlotSchema, briefingSchema);
export type Briefings = z.infer<typeof briefingsSchema>;

function createDefaultBriefing(slot: BriefingSlot): Briefing {
  return {
    text: i18n.t(`briefings.defaultText.${slot}`),
    enabled: true,
    voiceId: null,
  };
}

export const DEFAULT_BRIEFINGS: Briefings = {
  departure: createDefaultBriefing('departure'),
  midflight: createDefaultBriefing('midflight'),
  arrival: createDefaultBriefing('arrival'),
};
