import type { MetricName } from '../analysis/types';

const TIPS: Record<MetricName, readonly string[]> = {
  release: [
    'Send the dart through the target, not just to it. A stroke that carries on lets go in the same place more often.',
    'Before each dart, picture the top of its arc. Try to fly all three through that one point.',
    'After a high or low dart, keep the same target and the same throw. One miss is usually chance, and correcting it adds another.',
    'Find the same ring or groove on the barrel before you raise each dart, so that it leaves your fingers the same way.',
    'If darts stick or slip, dry your fingers and wipe the barrels. A change in grip moves the moment the dart leaves.',
    'Listen to the darts land. Three that sound alike were sent at a similar speed.',
    'Mark your spot on the oche with tape. Standing in one place gives every dart the same distance to fly.',
  ],
  rhythm: [
    'Pick a short phrase and throw on its last word. Any pace works if all three darts share it.',
    'Let each dart land before you draw the next one back. The thud makes a reliable starting signal.',
    'After a poor dart, take your usual time over the next one. It is easy to hurry to make up for it.',
    'With two in the treble, throw the third on the same beat. Extra aiming makes it a different throw.',
    'Decide on your targets before you step up, so that no dart has to wait while you count.',
    'If something breaks your beat, lower the dart and start it again from the beginning.',
  ],
  elbowDrift: [
    'Bring the dart up onto the target and let it settle before you draw back. A dart that is still rising starts each throw somewhere new.',
    'Think of drawing the dart back along its own flight path, then sending it out along the same line.',
    'Lift dart 3 as fully onto the target as dart 1. The last dart often starts lower without your noticing.',
    'When darts start to fall short, rest for a minute. A tired arm finds a different way to the board each time.',
  ],
  elbowAngle: [
    'Draw the flight back to the same place in your view each time. The same start makes the same stroke easier.',
    'Give all three darts the same weight of throw. Sending one harder changes where in the stroke it leaves.',
    'Let the dart carry your hand towards the target, and notice whether all three finishes look alike.',
    'If a dart blocks the bed, step along the oche and throw as usual, instead of steering around it.',
  ],
  headDrift: [
    'Choose a spot smaller than the bed, such as one old hole, and look at it until the dart lands.',
    'Let the dart fly into your view. Following it with your eyes tends to take your head along.',
    'Lean in as far as you like before dart 1, then wait for the board to look still before you draw back.',
    'Bring the dart to your line of sight, instead of moving your line of sight to the dart.',
    'Stay at the oche until dart 3 has landed. The walk to the board often begins during the throw.',
    'Read your score after the round. Peering at where a dart landed changes your view for the next one.',
  ],
};

export function getTips(metricName: MetricName): readonly string[] {
  return TIPS[metricName];
}
