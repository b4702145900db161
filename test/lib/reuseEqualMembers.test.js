import { reuseEqualMembers } from '../../lib/reuseEqualMembers';

test('an equal field keeps its instance, and a changed one has its new value', () => {
  const previous = { modules: [{ key: 'pain' }], streak: 1 };

  const result = reuseEqualMembers(previous, { modules: [{ key: 'pain' }], streak: 2 });

  expect(result.modules).toBe(previous.modules);
  expect(result.streak).toBe(2);
});

test('an equal item keeps its instance, and a removed one is gone', () => {
  const previous = [{ id: 'a' }, { id: 'b' }];

  const result = reuseEqualMembers(previous, [{ id: 'a' }]);

  expect(result[0]).toBe(previous[0]);
  expect(result).toHaveLength(1);
});

test.each([null, false, '2027-01-14'])('%j is returned as it is', (value) => {
  expect(reuseEqualMembers({ id: 'a' }, value)).toBe(value);
});
