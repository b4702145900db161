/**
 * Compares a lab value with its reference range, whose bounds are inclusive. A value with a
 * comparator stands for an interval, and has a flag only if the whole interval has that flag.
 * @returns {'above' | 'below' | 'inside' | null} null without a range, or when undetermined.
 */
export function getLabFlag({ comparator, value, refLow, refHigh }) {
  if (refLow === null && refHigh === null) return null;
  const low = refLow ?? -Infinity;
  const high = refHigh ?? Infinity;

  if (comparator === '<' || comparator === '<=') {
    if (value < low || (value === low && comparator === '<')) return 'below';
    // A range that starts at 0 belongs to a quantity that cannot be negative.
    const isLowReachable = refLow !== null && refLow !== 0;
    return value <= high && !isLowReachable ? 'inside' : null;
  }
  if (comparator === '>' || comparator === '>=') {
    if (value > high || (value === high && comparator === '>')) return 'above';
    return value >= low && refHigh === null ? 'inside' : null;
  }
  if (value < low) return 'below';
  return value > high ? 'above' : 'inside';
}

export function isOutOfRange({ flag }) {
  return flag === 'above' || flag === 'below';
}
