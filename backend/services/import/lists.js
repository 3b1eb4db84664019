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
