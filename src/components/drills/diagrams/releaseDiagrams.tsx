import { G, Path, Rect } from 'react-native-svg';
import { colors, DART_COLORS } from '../../../theme';
import { Board } from './Board';
import { Dart, DartMark, Guide, Halo, Label } from './shapes';
import { SideView } from './SideView';

const STAGES = [
  { text: 'Inside trebles', radius: 25 },
  { text: 'Three fingers', radius: 14 },
  { text: '25 or bull', radius: 6 },
];

export const RELEASE_DIAGRAMS = {
  pointAtTheTreble: {
    description:
      'The hand stays out, pointing at the treble 20, until the dart lands.',
    drawing: (
      <>
        <SideView pose="finish" />
        <Path d="M146 67l14-1" stroke={colors.textMuted} strokeWidth={5} />
        <Halo x={147} y={68} radius={20} />
        <Guide path="M174 65L288 58" />
        <Dart x={268} y={42} angleDeg={18} />
        <Label x={190} y={116} text="Hold it here" color="text" />
        <Label x={190} y={133} text="until the dart lands" />
      </>
    ),
  },
  followTheFirstDart: {
    description: 'Darts 2 and 3 follow the arc that dart 1 flew.',
    drawing: (
      <>
        <SideView pose="aim" />
        <Guide path="M114 56Q206 4 290 80" />
        <Dart x={294} y={83} angleDeg={36} color={DART_COLORS[0]} />
        <Dart x={228} y={41} angleDeg={10} color={DART_COLORS[1]} />
        <Dart x={126} y={50} angleDeg={-26} color={DART_COLORS[2]} />
        <DartMark x={276} y={44} dartNumber={1} />
        <DartMark x={208} y={18} dartNumber={2} />
        <DartMark x={106} y={34} dartNumber={3} />
        <Label x={200} y={116} text="Dart 1 draws the arc" color="text" />
        <Label x={200} y={133} text="for the other two" />
      </>
    ),
  },
  levelLine: {
    description:
      'Three darts land in a level band through the 11, the bull and the 6.',
    drawing: (
      <>
        <Board x={160} y={90} radius={76} />
        <Rect
          x={28}
          y={74}
          width={264}
          height={32}
          rx={6}
          fill={colors.accentLight}
          fillOpacity={0.18}
          stroke={colors.accentLight}
          strokeWidth={1.5}
        />
        <DartMark x={102} y={88} dartNumber={1} />
        <DartMark x={160} y={92} dartNumber={2} />
        <DartMark x={218} y={89} dartNumber={3} />
        <Label x={54} y={95} text="11" color="text" />
        <Label x={266} y={95} text="6" color="text" />
      </>
    ),
  },
  shrinkTheTarget: {
    description:
      'The target around the bull shrinks in three stages, down to the 25.',
    drawing: (
      <>
        {STAGES.map(({ text, radius }, index) => (
          <G key={text} transform={`translate(${54 + index * 106} 0)`}>
            <Board x={0} y={76} radius={45} />
            <Halo x={0} y={76} radius={radius} />
            <Label x={0} y={146} text={`Stage ${index + 1}`} color="text" />
            <Label x={0} y={163} text={text} />
          </G>
        ))}
      </>
    ),
  },
};
