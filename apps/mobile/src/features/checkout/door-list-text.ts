function groupConsecutiveIndexes(doorIndexes: number[]): number[][] {
  const groups: number[][] = [];
  for (const doorIndex of doorIndexes) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1) === doorIndex - 1) lastGroup.push(doorIndex);
    else groups.push([doorIndex]);
  }
  return groups;
}

/** Formats ascending `doorIndexes` as "Door 4" or "Doors 4, 7–12 and 20". */
function formatDoorList(doorIndexes: number[]): string {
  const parts = groupConsecutiveIndexes(doorIndexes).flatMap((group) =>
    group.length > 2 ? `${group[0]}–${group.at(-1)}` : group.map(String),
  );
  const list = parts.join(', ').replace(/, ([^,]+)$/, ' and $1');
  return `${doorIndexes.length === 1 ? 'Door' : 'Doors'} ${list}`;
}

export function describeEmptyDoors(doorIndexes: number[]): string {
  return `${formatDoorList(doorIndexes)} ${doorIndexes.length === 1 ? 'is' : 'are'} still empty`;
}
