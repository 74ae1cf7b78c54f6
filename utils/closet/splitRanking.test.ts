import { splitRanking } from './splitRanking';

it.each([
  [[1, 2], [1], [2]],
  [[1, 2, 3], [1, 2], [3]],
  [
    [1, 2, 3, 4, 5, 6, 7, 8],
    [1, 2, 3],
    [8, 7, 6],
  ],
])('splits %j into the best %j and the worst %j', (ranking, best, worst) => {
  expect(splitRanking(ranking, 3)).toEqual({ best, worst });
});
