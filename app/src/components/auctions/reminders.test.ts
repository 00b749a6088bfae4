import { syncReminders } from './reminders';

const mockScheduled = new Map<string, number>();
jest.mock('@/platform/pushGateway', () => ({
  pushGateway: {
    scheduledIds: () => Promise.resolve([...mockScheduled.keys()]),
    schedule: ({ id, at }: { id: string; at: number }) => Promise.resolve(mockScheduled.set(id, at)),
    cancel: (id: string) => Promise.resolve(mockScheduled.delete(id)),
  },
}));

const MINUTE = 60_000;
const endingAt = (listingId: string, minute: number) => ({
  listingId,
  title: 'Chair',
  auctionEndsAt: new Date(minute * MINUTE).toISOString(),
});

test("reminders are set 15 minutes before the end, move with it, and go when they aren't wanted", async () => {
  mockScheduled.set('other', 0);
  await syncReminders([endingAt('a', 60), endingAt('b', 20)]);
  expect(Object.fromEntries(mockScheduled)).toEqual({
    other: 0,
    'ending:a': 45 * MINUTE,
    'ending:b': 5 * MINUTE,
  });

  void syncReminders([endingAt('a', 60), endingAt('c', 90)]);
  await syncReminders([endingAt('a', 120)]);
  expect(Object.fromEntries(mockScheduled)).toEqual({ other: 0, 'ending:a': 105 * MINUTE });
});
