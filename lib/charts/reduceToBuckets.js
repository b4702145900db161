/**
 * Groups points, sorted by dayIndex, into buckets of bucketSize days. A bucket without a point
 * is omitted.
 * @returns {{index: number, min: number, max: number, mean: number}[]}
 */
export function reduceToBuckets(points, bucketSize) {
  const buckets = [];
  let bucket = null;
  for (const { dayIndex, value } of points) {
    const index = Math.floor(dayIndex / bucketSize);
    if (bucket?.index !== index) {
      bucket = { index, min: value, max: value, total: 0, count: 0 };
      buckets.push(bucket);
    }
    if (value < bucket.min) bucket.min = value;
    if (value > bucket.max) bucket.max = value;
    bucket.total += value;
    bucket.count += 1;
  }
  return buckets.map(({ index, min, max, total, count }) => ({
    index,
    min,
    max,
    mean: total / count,
  }));
}
