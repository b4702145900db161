import { awaitProperties } from '../../lib/awaitProperties';

test('each key keeps its value, whatever the order of resolution', async () => {
  const slow = new Promise((resolve) => setTimeout(resolve, 0, 'slow'));

  const result = await awaitProperties({ first: slow, second: Promise.resolve('fast'), third: 3 });

  expect(result).toEqual({ first: 'slow', second: 'fast', third: 3 });
});

test('one rejection rejects the result', async () => {
  const promises = { first: Promise.resolve(1), second: Promise.reject(new Error('disk I/O')) };

  await expect(awaitProperties(promises)).rejects.toThrow('disk I/O');
});
