/** Map.groupBy, which Node 20 lacks. */
export function groupBy(list, keyOf) {
  const groups = new Map();
  for (const member of list) {
    const key = keyOf(member);
    if (!groups.get(key)?.push(member)) groups.set(key, [member]);
  }
  return groups;
}

export const isMost = (list, test) => list.filter(test).length * 2 > list.length;

/** The same list without the room for 16 more that its first `push` made. Over 50,000 entries, that is 6 MB. */
export const trimmed = (list) => list.slice();
