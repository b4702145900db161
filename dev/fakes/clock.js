/** A clock that moves only through setNow and advanceMinutes. */
export function createFakeClock(initialTimestamp, initialTimeZone) {
  let epochMilliseconds = Date.parse(initialTimestamp);
  let timeZone = initialTimeZone;
  return {
    getNow: () => new Date(epochMilliseconds),
    getTimeZone: () => timeZone,

    setNow(timestamp) {
      epochMilliseconds = new Date(timestamp).getTime();
    },
    advanceMinutes(minuteCount) {
      epochMilliseconds += minuteCount * 60_000;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
