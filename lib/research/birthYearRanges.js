const FIRST_DECADE = 1920;

/** Lists the decades up to that of today as 'YYYY-YYYY', newest first. */
export function listBirthYearRanges(today) {
  const currentDecade = Number(today.slice(0, 3)) * 10;
  const ranges = [];
  for (let decade = currentDecade; decade >= FIRST_DECADE; decade -= 10) {
    ranges.push(`${decade}-${decade + 9}`);
  }
  return ranges;
}

export function formatBirthYearRange(range) {
  return range.replace('-', '–');
}
