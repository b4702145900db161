import isEqual from 'fast-deep-equal';

/**
 * Returns a copy of the array or object next, in which each member that equals the same member of
 * previous is that earlier instance. Memoized components that receive it then do not render again.
 * Any other value of next is returned as it is.
 */
export function reuseEqualMembers(previous, next) {
  if (!previous || next === null || typeof next !== 'object') return next;
  const reuseMember = (member, key) => (isEqual(member, previous[key]) ? previous[key] : member);
  if (Array.isArray(next)) return next.map(reuseMember);
  return Object.fromEntries(
    Object.entries(next).map(([key, member]) => [key, reuseMember(member, key)]),
  );
}
