import type {CrewMember} from '@/models/CrewMember';

/** Returns the members whose `sortOrder` the move changes, with their new value. */
export function moveCrewMember(
  sortedMembers: readonly CrewMember[],
  fromIndex: number,
  toIndex: number,
): CrewMember[] {
  const members = [...sortedMembers];
  const [movedMember] = members.splice(fromIndex, 1);
  members.splice(toIndex, 0, movedMember);
  return members.flatMap((member, sortOrder) =>
    member.sortOrder === sortOrder ? [] : {...member, sortOrder},
  );
}
