/** Returns `items` itself when nothing moves. */
export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): readonly Item[] {
  'worklet';
  if (fromIndex === toIndex || !(fromIndex in items) || !(toIndex in items)) return items;
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
