import { Circle, Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { Board } from './Board';
import { Dart, DartMark, Guide, Halo, Label } from './shapes';
import { SideView } from './SideView';

export const HEAD_DIAGRAMS = {
  oneSmallSpot: {
    description: 'A magnified view of one small hole inside the treble 20.',
    drawing: (
      <>
        <Board x={88} y={90} radius={72} highlights={[['treble', 20]]} />
        <Halo x={88} y={47} radius={13} />
        <Guide path="M92 34L236 22M92 60L214 117" />
        <Circle
          cx={240}
          cy={72}
          r={50}
          fill={colors.background}
          stroke={colors.accentLight}
          strokeWidth={1.5}
        />
        <Path
          d="M202 56Q240 48 278 56L273 92Q240 85 207 92z"
          fill={colors.accent}
        />
        <Circle cx={248} cy={69} r={2.5} fill={colors.background} />
        <Path
          d="M248 56v6M248 76v6M235 69h6M255 69h6"
          stroke={colors.text}
          strokeWidth={2}
        />
        <Label x={240} y={146} text="One old hole," color="text" />
        <Label x={240} y={163} text="until the dart lands" />
      </>
    ),
  },
  frameTheBoard: {
    description:
      'The view from under a cap, with its peak just above the top of the board.',
    drawing: (
      <>
        <Board x={160} y={112} radius={56} highlights={[['treble', 20]]} />
        <Path d="M40 6H280Q250 46 160 46T40 6z" fill={colors.accent} />
        <Path
          d="M66 10Q100 38 160 38T254 10"
          stroke={colors.accentLight}
          strokeDasharray="4 4"
        />
        <Label x={160} y={26} text="Peak of your cap" color="text" />
        <Guide path="M176 51H250" />
        <Label x={268} y={72} text="Keep this" color="text" />
        <Label x={268} y={89} text="gap still" />
      </>
    ),
  },
  reloadByFeel: {
    description:
      'The eyes stay on the treble while the next dart comes up from the other hand.',
    drawing: (
      <>
        <SideView pose="finish" />
        <Guide path="M82 58H288" />
        <Label x={200} y={46} text="Eyes stay here" color="text" />
        <Path
          d="M56 128L76 150L106 148"
          stroke={colors.textMuted}
          strokeWidth={11}
        />
        <Circle cx={108} cy={148} r={7} fill={colors.textMuted} />
        <Dart x={130} y={134} angleDeg={-32} />
        <Dart x={134} y={146} angleDeg={-6} />
        <Path
          d="M144 134Q168 112 152 86M150 95l2-9 9 3"
          stroke={colors.text}
          strokeWidth={2}
        />
        <Label x={172} y={124} text="Next dart by feel" anchor="start" />
      </>
    ),
  },
  lookSettleThrow: {
    description: 'One dart each at treble 20, treble 19 and treble 18.',
    drawing: (
      <>
        <Board
          x={100}
          y={90}
          radius={76}
          highlights={[
            ['treble', 20],
            ['treble', 19],
            ['treble', 18],
          ]}
        />
        <Guide path="M98 52L86 126L123 60" color={colors.text} />
        <DartMark x={100} y={29} dartNumber={1} />
        <DartMark x={81} y={148} dartNumber={2} />
        <DartMark x={137} y={40} dartNumber={3} />
        {['Treble 20', 'Treble 19', 'Treble 18'].map((text, index) => (
          <Label
            key={text}
            x={232}
            y={44 + index * 50}
            text={text}
            anchor="start"
            color="text"
          />
        ))}
        {[1, 2, 3].map(dartNumber => (
          <DartMark
            key={dartNumber}
            x={216}
            y={dartNumber * 50 - 10}
            dartNumber={dartNumber}
          />
        ))}
        <Guide path="M216 54v22M216 104v22" color={colors.textMuted} />
        <Label x={232} y={69} text="settle" anchor="start" />
        <Label x={232} y={119} text="settle" anchor="start" />
      </>
    ),
  },
};
