/** Promise.all for an object: resolves with the same keys, each with its awaited value. */
export async function awaitProperties(promises) {
  const values = await Promise.all(Object.values(promises));
  return Object.fromEntries(Object.keys(promises).map((key, index) => [key, values[index]]));
}
