import type { Area } from './areas';

export interface DrillText {
  area: Area;
  title: string;
  summary: string;
  durationMinutes: number;
  steps: readonly string[];
  /** What the player tries to achieve at the board. */
  target: string;
}

/** Every drill by id. Within an area they are ordered from basic to advanced. */
export const DRILL_CATALOG = {
  setAndSight: {
    area: 'elbow',
    title: 'Set and sight',
    summary: 'Start every dart from the same picture.',
    durationMinutes: 5,
    steps: [
      'Raise a dart to the 20 as you always do. Notice where its point sits against the board.',
      'Lower it, then raise it to that same picture. Do this five times without throwing.',
      'Throw five rounds. Draw back only when you see the picture.',
    ],
    target: 'Find the picture at the first try with 12 of 15 darts.',
  },
  drawAlongTheLine: {
    area: 'elbow',
    title: 'Draw along the line',
    summary: 'Rehearse the path of the dart, then send it.',
    durationMinutes: 6,
    steps: [
      'Picture a string from your dart to the treble 20.',
      'Slide the dart back and forward along it twice, slowly, and throw on the third stroke.',
      'After three rounds, rehearse only once. After three more, just throw.',
    ],
    target: 'Land 5 of your last 9 darts in the 20.',
  },
  topMiddleBottom: {
    area: 'elbow',
    title: 'Top, middle, bottom',
    summary: 'Change the target and keep the stroke.',
    durationMinutes: 8,
    steps: [
      'Throw a round at the big 20, one at the bull and one at the big 3.',
      'Bring the dart onto each new target before you draw it back.',
      'Go down the board three times, then record a round at the 20.',
    ],
    target: 'Land 2 of 3 darts within a hand of each target.',
  },
  thirdDartCounts: {
    area: 'elbow',
    title: 'Third dart counts',
    summary: 'Give the last dart as much care as the first.',
    durationMinutes: 10,
    steps: [
      'Throw ten rounds at the treble 20.',
      'Before dart 3, lower your arm and sight again as if you had just stepped up.',
      'Score a point when dart 3 is as close to the treble as the better of the other two.',
    ],
    target: 'Score 4 points in 10 rounds.',
  },
  oneSmallSpot: {
    area: 'head',
    title: 'One small spot',
    summary: 'Watch the target until the dart arrives.',
    durationMinutes: 5,
    steps: [
      'Pick one tiny mark in the 20: an old hole or a fleck of colour.',
      'Look at it for a full second before you draw back.',
      'Stay on it until you hear the dart land. Throw five rounds.',
    ],
    target: 'Still be on the spot when 12 of 15 darts land.',
  },
  frameTheBoard: {
    area: 'head',
    title: 'Frame the board',
    summary: 'Let a cap show you when the view moves.',
    durationMinutes: 6,
    steps: [
      'Put on a peaked cap, high enough to clear your dart. Line the peak up with the top of the board.',
      'Throw six rounds and keep the board just under the peak.',
      'Take the cap off and throw two more with the same still view.',
    ],
    target: 'Keep the board framed for all three darts in 4 of 6 rounds.',
  },
  reloadByFeel: {
    area: 'head',
    title: 'Reload by feel',
    summary: 'Keep the target in view between darts.',
    durationMinutes: 8,
    steps: [
      'Hold your spare darts the same way each time, points away from your palm.',
      'Pass a dart into your grip ten times while you look at the treble 20.',
      'Throw eight rounds without looking away between darts.',
    ],
    target: 'Finish 6 of 8 rounds without looking down.',
  },
  lookSettleThrow: {
    area: 'head',
    title: 'Look, settle, throw',
    summary: 'Switch trebles with a steady view.',
    durationMinutes: 10,
    steps: [
      'Throw one dart each at treble 20, treble 19 and treble 18.',
      'At each switch, find the new treble and wait until it looks still. Then raise the dart.',
      'Play eight rounds, then record one with all three darts at the 20.',
    ],
    target: 'Hit the right number with 12 of 24 darts.',
  },
  sayTheThrow: {
    area: 'rhythm',
    title: 'Say the throw',
    summary: 'Give every dart the same three words.',
    durationMinutes: 5,
    steps: [
      'Say “set” as the dart comes onto the target, “back” as you draw it and “go” as it leaves.',
      'Throw three rounds aloud, at whatever pace feels natural.',
      'Throw three more, saying the words in your head.',
    ],
    target: 'Keep all three darts on the words in 5 of 6 rounds.',
  },
  oneBreathADart: {
    area: 'rhythm',
    title: 'One breath a dart',
    summary: 'Let your breathing space the darts.',
    durationMinutes: 6,
    steps: [
      'Breathe in as you bring the dart onto the target.',
      'Send it as you breathe gently out.',
      'Finish the breath before you take the next dart, even after a miss. Throw six rounds.',
    ],
    target: 'Give 16 of 18 darts a breath of their own.',
  },
  slowQuickYours: {
    area: 'rhythm',
    title: 'Slow, quick, yours',
    summary: 'Try both extremes to find your own pace.',
    durationMinutes: 8,
    steps: [
      'Throw two rounds at the 20, drawing the dart back slower than usual.',
      'Throw two rounds quicker than usual.',
      'Choose the pace in between that grouped best, and keep it for five rounds.',
    ],
    target: 'Cover all three darts with one hand in 3 of the last 5 rounds.',
  },
  sameBeatOnDoubles: {
    area: 'rhythm',
    title: 'Same beat on doubles',
    summary: 'Keep your pace when the dart matters.',
    durationMinutes: 10,
    steps: [
      'Throw a round at the treble 20 and notice its beat.',
      'Go out from 40 on that beat: double 20, then double 10 or double 5 if you hit the single.',
      'If you hesitate, lower the dart and start it again. Repeat six times.',
    ],
    target: 'Keep the beat in 5 of 6 finishes, hit or miss.',
  },
  pointAtTheTreble: {
    area: 'release',
    title: 'Point at the treble',
    summary: 'Hold your finish until the dart lands.',
    durationMinutes: 6,
    steps: [
      'Throw at the treble 20 and let your hand follow the dart towards it.',
      'Stay there until the dart lands, and notice what your fingers point at.',
      'Throw six rounds, finishing on the same spot each time.',
    ],
    target: 'Finish on your spot with 15 of 18 darts.',
  },
  followTheFirstDart: {
    area: 'release',
    title: 'Follow the first dart',
    summary: 'Send two more down the same arc.',
    durationMinutes: 6,
    steps: [
      'Throw dart 1 at the 20. Wherever it lands is now the target.',
      'Picture the arc it flew, and send darts 2 and 3 along it.',
      'Throw eight rounds. Ignore the score and look only at the group.',
    ],
    target: 'Cover all three darts with one hand in 5 of 8 rounds.',
  },
  levelLine: {
    area: 'release',
    title: 'Level line',
    summary: 'Land every dart at the same height.',
    durationMinutes: 8,
    steps: [
      'Picture a level band across the board, from the 11 through the bull to the 6.',
      'Throw one dart each at the 11, the bull and the 6. Only the height counts.',
      'Play eight rounds, then record one with all three darts at the bull.',
    ],
    target: 'Land 14 of 24 darts within two fingers of the line.',
  },
  shrinkTheTarget: {
    area: 'release',
    title: 'Shrink the target',
    summary: 'Keep the same flight as the target narrows.',
    durationMinutes: 10,
    steps: [
      'Aim at the bull until all three darts land inside the treble ring.',
      'Next, land two of three within three fingers of the bull.',
      'Last, hit the 25 or the bull. After two failed rounds, go back a stage.',
    ],
    target: 'Clear all three stages within 10 rounds.',
  },
} as const satisfies Record<string, DrillText>;

export type DrillId = keyof typeof DRILL_CATALOG;
