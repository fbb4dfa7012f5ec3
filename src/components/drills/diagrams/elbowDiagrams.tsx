import { Path } from 'react-native-svg';
import { colors, DART_COLORS } from '../../../theme';
import { Board } from './Board';
import { Dart, DartMark, Guide, Halo, Label } from './shapes';
import { SideView } from './SideView';

export const ELBOW_DIAGRAMS = {
  setAndSight: {
    description:
      'A dart is raised until its point sits on the same part of the board each time.',
    drawing: (
      <>
        <Board x={100} y={90} radius={76} highlights={[['treble', 20]]} />
        <Halo x={104} y={56} radius={20} />
        <Dart x={160} y={124} angleDeg={-150} scale={2} opacity={0.25} />
        <Dart x={104} y={56} angleDeg={-135} scale={2.2} />
        <Guide path="M128 50H192" />
        <Label
          x={200}
          y={46}
          text="The same picture"
          anchor="start"
          color="text"
        />
        <Label x={200} y={63} text="before every dart" anchor="start" />
      </>
    ),
  },
  drawAlongTheLine: {
    description:
      'A dart slides back and forward along a line that runs to the treble 20.',
    drawing: (
      <>
        <SideView pose="aim" />
        <Guide path="M128 50Q215 24 288 56" />
        <Dart x={126} y={51} angleDeg={-14} />
        <Dart x={178} y={40} angleDeg={-8} opacity={0.35} />
        <Path
          d="M88 38l62-15M94 31l-6 7 9 3M142 20l8 3-5 7"
          stroke={colors.text}
          strokeWidth={2}
        />
        <Label x={200} y={100} text="Twice slowly," color="text" />
        <Label x={200} y={117} text="then throw" />
      </>
    ),
  },
  topMiddleBottom: {
    description: 'Three targets down the board: the 20, the bull and the 3.',
    drawing: (
      <>
        <Board
          x={110}
          y={90}
          radius={76}
          highlights={[
            ['single', 20],
            ['single', 3],
          ]}
        />
        <Halo x={110} y={90} radius={11} />
        <Guide path="M128 31H204M128 90H204M128 149H204" />
        <Label
          x={212}
          y={35}
          text="First, the 20"
          anchor="start"
          color="text"
        />
        <Label
          x={212}
          y={94}
          text="Then the bull"
          anchor="start"
          color="text"
        />
        <Label x={212} y={153} text="Last, the 3" anchor="start" color="text" />
      </>
    ),
  },
  thirdDartCounts: {
    description:
      'Dart 3 lands as close to the treble 20 as the better of darts 1 and 2.',
    drawing: (
      <>
        <Board x={100} y={90} radius={76} highlights={[['treble', 20]]} />
        <Halo x={100} y={45} radius={30} />
        <DartMark x={72} y={34} dartNumber={1} />
        <DartMark x={128} y={82} dartNumber={2} />
        <DartMark x={115} y={36} dartNumber={3} />
        <Guide path="M130 36H196" color={DART_COLORS[2]} />
        <Label x={204} y={40} text="One point" anchor="start" color="text" />
        <Label x={204} y={57} text="Dart 3 is the" anchor="start" />
        <Label x={204} y={74} text="closest of all" anchor="start" />
      </>
    ),
  },
};
