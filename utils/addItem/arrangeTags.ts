export interface TagBounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

function isOverlapping(first: TagBounds, second: TagBounds): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function moveBelowOverlaps(tag: TagBounds, fixedTags: TagBounds[]): TagBounds {
  const obstacle = fixedTags.find((fixedTag) => isOverlapping(tag, fixedTag));
  return obstacle
    ? moveBelowOverlaps({ ...tag, top: obstacle.top + obstacle.height }, fixedTags)
    : tag;
}

/** Moves each of `tags` down until it overlaps no earlier one. */
export function arrangeTags(tags: TagBounds[]): TagBounds[] {
  const arrangedTags: TagBounds[] = [];
  for (const tag of tags) arrangedTags.push(moveBelowOverlaps(tag, arrangedTags));
  return arrangedTags;
}
