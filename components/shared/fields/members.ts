import type { ListEdit } from '@/core/edits/lists';

/** A set as it is now, with the members that the user added and less those they took out. Other devices' changes stay. */
export function withOwnChanges<Member>(current: readonly Member[], { from, to }: ListEdit<Member>): Member[] {
  const kept = current.filter((member) => to.includes(member) || !from.includes(member));
  return [...kept, ...to.filter((member) => !from.includes(member) && !current.includes(member))];
}
