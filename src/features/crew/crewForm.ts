import {z} from 'zod';

import {i18n} from '@/i18n';
import type {CrewProfile} from '@/models/CrewMember';
import {collapseWhitespace} from '@/utils/collapseWhitespace';

const MAX_NAME_LENGTH = 40;
const MAX_POSITION_LENGTH = 30;

const STANDARD_POSITIONS = ['captain', 'first_officer', 'cabin_crew'] as const;
export const POSITION_OPTIONS = [...STANDARD_POSITIONS, 'other'] as const;

function createTextSchema(requiredMessage: string, limit: number) {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, requiredMessage)
    .max(limit, i18n.t('crew.form.tooLong', {limit}));
}

const commonFields = {
  name: createTextSchema(i18n.t('crew.form.nameRequired'), MAX_NAME_LENGTH),
  photoPath: z.string().nullable(),
};

export const crewFormSchema = z
  .discriminatedUnion('positionOption', [
    z.object({
      ...commonFields,
      positionOption: z.enum(STANDARD_POSITIONS),
      otherPosition: z.string(),
    }),
    z.object({
      ...commonFields,
      positionOption: z.literal('other'),
      otherPosition: createTextSchema(
        i18n.t('crew.form.positionRequired'),
        MAX_POSITION_LENGTH,
      ),
    }),
  ])
  .transform(
    ({name, photoPath, positionOption, otherPosition}): CrewProfile => ({
      name,
      photoPath,
      position:
        positionOption === 'other'
          ? otherPosition
          : i18n.t(`crew.position.${positionOption}`),
    }),
  );
export type CrewFormValues = z.input<typeof crewFormSchema>;

export function createFormValues({
  name,
  photoPath,
  position,
}: CrewProfile): CrewFormValues {
  const positionOption = STANDARD_POSITIONS.find(
    option => i18n.t(`crew.position.${option}`) === position,
  );
  return positionOption
    ? {name, photoPath, positionOption, otherPosition: ''}
    : {name, photoPath, positionOption: 'other', otherPosition: position};
}

/** Suggests the first pilot's position that nobody holds, and then cabin crew. */
export function createEmptyProfile(crew: readonly CrewProfile[]): CrewProfile {
  const vacantPosition = STANDARD_POSITIONS.map(option =>
    i18n.t(`crew.position.${option}`),
  ).find(position => crew.every(member => member.position !== position));
  return {
    name: '',
    photoPath: null,
    position: vacantPosition ?? i18n.t('crew.position.cabin_crew'),
  };
}
