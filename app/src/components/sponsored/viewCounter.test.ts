import { createViewCounter } from './viewCounter';

const fan = { id: 'fan', viewToken: 'fan-1' };
const chair = { id: 'chair', viewToken: 'chair-1' };

function start() {
  jest.useFakeTimers();
  const views: string[] = [];
  const see = createViewCounter((token) => views.push(token));
  function look(cards: (typeof fan)[], ms: number) {
    see(cards);
    jest.advanceTimersByTime(ms);
  }
  return { views, look };
}

afterEach(() => jest.useRealTimers());

test('a view takes one unbroken second, which short looks do not add up to', () => {
  const { views, look } = start();
  look([fan], 999);
  look([], 5000);
  look([fan], 999);
  expect(views).toEqual([]);
  look([fan], 1);
  expect(views).toEqual(['fan-1']);
});

test('each card has a clock of its own', () => {
  const { views, look } = start();
  look([fan], 600);
  look([fan, chair], 600);
  look([fan], 5000);
  expect(views).toEqual(['fan-1']);
});

test('a refresh under the reader’s eyes is no second view, but coming back to a new card is', () => {
  const { views, look } = start();
  const servedAgain = { ...fan, viewToken: 'fan-2' };
  look([fan], 1000);
  look([servedAgain], 5000);
  expect(views).toEqual(['fan-1']);
  look([], 1);
  look([servedAgain], 1000);
  expect(views).toEqual(['fan-1', 'fan-2']);
});
