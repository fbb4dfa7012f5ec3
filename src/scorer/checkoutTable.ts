/**
 * The route for each score with three darts in hand, in ascending order. A
 * route's score is the sum of its darts. Routes prefer doubles that halve
 * well, and first darts whose single still leaves a finish.
 */
export const STANDARD_ROUTES = [
  // 2 to 40
  'D1, 1 D1, D2, 1 D2, D3, 3 D2, D4, 1 D4, D5',
  '3 D4, D6, 5 D4, D7, 7 D4, D8, 1 D8, D9, 3 D8, D10',
  '5 D8, D11, 7 D8, D12, 9 D8, D13, 11 D8, D14, 13 D8, D15',
  '15 D8, D16, 1 D16, D17, 3 D16, D18, 5 D16, D19, 7 D16, D20',
  // 41 to 60
  '9 D16, 10 D16, 3 D20, 12 D16, 13 D16',
  '6 D20, 15 D16, 16 D16, 17 D16, 10 D20',
  '19 D16, 20 D16, 13 D20, 14 D20, 15 D20',
  '16 D20, 17 D20, 18 D20, 19 D20, 20 D20',
  // 61 to 80
  'T15 D8, T10 D16, T13 D12, T16 D8, 25 D20',
  'T10 D18, T17 D8, T20 D4, T15 D12, T18 D8',
  'T13 D16, T16 D12, T19 D8, T14 D16, T17 D12',
  'T20 D8, T19 D10, T18 D12, T19 D11, T20 D10',
  // 81 to 100
  'T19 D12, Bull D16, T17 D16, T20 D12, T15 D20',
  'T18 D16, T17 D18, T20 D14, T19 D16, T20 D15',
  'T17 D20, T20 D16, T19 D18, T18 D20, T19 D19',
  'T20 D18, T19 D20, T20 D19, T19 10 D16, T20 D20',
  // 101 to 120
  'T20 9 D16, T20 10 D16, T19 6 D20, T19 15 D16, T20 13 D16',
  'T20 6 D20, T19 10 D20, T20 16 D16, T20 17 D16, T20 10 D20',
  'T19 14 D20, T20 20 D16, T19 16 D20, T20 14 D20, T20 15 D20',
  'T19 19 D20, T20 17 D20, T20 18 D20, T19 T12 D13, T20 20 D20',
  // 121 to 140
  'T20 T11 D14, T18 T18 D7, T19 T16 D9, T20 T14 D11, 25 T20 D20',
  'T19 T19 D6, T20 T17 D8, T18 T14 D16, T19 T16 D12, T20 T20 D5',
  'T20 T13 D16, Bull T14 D20, T20 T19 D8, T20 T14 D16, Bull T15 D20',
  'T20 T20 D8, T20 T19 D10, T20 T18 D12, T19 T14 D20, T20 T20 D10',
  // 141 to 158
  'T20 T19 D12, T20 T14 D20, T20 T17 D16, T20 T20 D12, T20 T15 D20',
  'T20 T18 D16, T20 T17 D18, T20 T20 D14, T20 T19 D16, T20 T18 D18',
  'T20 T17 D20, T20 T20 D16, T20 T19 D18, T20 T18 D20, T20 T19 D19',
  'T20 T20 D18, T20 T19 D20, T20 T20 D19',
  // 160, 161, 164, 167 and 170
  'T20 T20 D20, T20 T17 Bull, T20 T18 Bull, T20 T19 Bull, T20 T20 Bull',
];

/** The routes that replace the standard one with two darts in hand. */
export const TWO_DART_ROUTES = [
  // 61 to 70: the single of the first dart still leaves the bull.
  'T11 D14, T12 D13, T13 D12, T14 D11, T15 D10',
  'T16 D9, T17 D8, T18 D7, T19 D6, T20 D5',
  // 82 and 90: no third dart is left to use a near miss, so take the better double.
  'T14 D20, T18 D18',
  // 101, 104, 107 and 110
  'T17 Bull, T18 Bull, T19 Bull, T20 Bull',
];

/** The route that replaces the standard one with one dart in hand. */
export const ONE_DART_ROUTES = ['Bull'];
