/** Like items.map(mapItem), but yields after each batchSize items, so that its caller can pause. */
export function* mapInBatches(items, batchSize, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % batchSize === 0) yield;
  }
  return results;
}
