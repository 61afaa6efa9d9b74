import {z} from 'zod';

import {i18n} from '@/i18n';
import type {CrewProfile} from '@/models/CrewMember';
import {createTextSchema} from '@/utils/createTextSchema';

const MAX_NAME_LENGTH = 40;
const MAX_POSITION_LENGTH = 30;

const STANDARD_POSITIONS = ['captain', 'first_officer', 'cabin_crew'] as const;
export const POSITION_OPTIONS = [...STANDARD_POSITIONS, 'other'] as const;

const commonFields = {
  name: createTextSchema(MAX_NAME_LENGTH).min(
    1,
    i18n.t('crew.form.nameRequired'),
  ),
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
      otherPosition: createTextSchema(MAX_POSITION_LENGTH).min(
        1,
        i18n.t('crew.form.positionRequired'),
      ),
    }),
  ])
  .transform(
    ({name, photoPath, positionOption, otherPosition}): CrewProfile => ({
      name,
      photoPath,
      position: getPositionTitle(positionOption, otherPosition),
    }),
  );
export type CrewFormValues = z.input<typeof crewFormSchema>;

export function getPositionTitle(
  positionOption: (typeof POSITION_OPTIONS)[number],
  otherPosition: string,
): string {
  return positionOption === 'other'
    ? otherPosition
    : i18n.t(`crew.position.${positionOption}`);
}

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

/** One profile without a name or photo for each standard position. */
export const EMPTY_PROFILES: CrewProfile[] = STANDARD_POSITIONS.map(option => ({
  name: '',
  photoPath: null,
  position: i18n.t(`crew.position.${option}`),
}));

/** The position is the first standard one that no member has, or else cabin crew. */
export function findVacantProfile(crew: readonly CrewProfile[]): CrewProfile {
  const vacantProfile = EMPTY_PROFILES.find(({position}) =>
    crew.every(member => member.position !== position),
  );
  return vacantProfile ?? EMPTY_PROFILES[EMPTY_PROFILES.length - 1];
}
