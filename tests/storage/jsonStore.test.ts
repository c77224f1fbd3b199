import { createMemoryStorage } from '@waymeter/dev/fakes/memoryStorage';
import { openJsonStore } from '@waymeter/mobile/src/storage/jsonStore';
import { z } from 'zod';

const OPTIONS = {
  key: 'counter',
  schema: z.object({ count: z.int() }),
  initialValue: { count: 0 },
};

function incrementCount({ count }) {
  return { count: count + 1 };
}

it('stores each of two overlapping updates', async () => {
  const storage = createMemoryStorage();
  const store = await openJsonStore(storage, OPTIONS);

  await Promise.all([store.update(incrementCount), store.update(incrementCount)]);

  expect((await openJsonStore(storage, OPTIONS)).getState()).toEqual({ count: 2 });
});

it('does not publish a value that it failed to store', async () => {
  const storage = createMemoryStorage();
  const store = await openJsonStore(storage, OPTIONS);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(store.update(incrementCount)).rejects.toThrow('disk full');

  expect(store.getState()).toEqual({ count: 0 });
});

it.each(['{"count":', '{"count":"many"}'])(
  'does not overwrite the unreadable value %s',
  async (json) => {
    const storage = createMemoryStorage();
    await storage.setItem('counter', json);

    await expect(openJsonStore(storage, OPTIONS)).rejects.toThrow();

    expect(await storage.getItem('counter')).toBe(json);
  },
);
