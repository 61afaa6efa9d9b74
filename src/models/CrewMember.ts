import {z} from 'zod';

export const MAX_CREW_PHOTO_SIZE_PX = 1024;

export const crewMemberSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  position: z.string().min(1),
  photoPath: z.string().nullable(),
  sortOrder: z.int(),
  isOnFlight: z.boolean(),
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

export type CrewProfile = Pick<CrewMember, 'name' | 'position' | 'photoPath'>;
