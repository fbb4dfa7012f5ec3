import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, DART_COLORS } from '../../../theme';
import { Board } from './Board';
import { Dart, DartMark, Guide, Label } from './shapes';

const WORDS = [
  { text: '“Set”', x: 104, dartOffsetX: 22 },
  { text: '“Back”', x: 184, dartOffsetX: 8 },
  { text: '“Go”', x: 264, dartOffsetX: 38 },
];

const PACES = [
  { text: 'Slow', gap: 96, isChosen: false },
  { text: 'Quick', gap: 32, isChosen: false },
  { text: 'Yours', gap: 64, isChosen: true },
];

export const RHYTHM_DIAGRAMS = {
  sayTheThrow: {
    description: 'All three darts follow the same three words: set, back, go.',
    drawing: (
      <>
        {WORDS.map(({ text, x }) => (
          <G key={text}>
            <Rect
              x={x - 30}
              y={12}
              width={60}
              height={26}
              rx={13}
              fill={colors.accentSurface}
            />
            <Label x={x} y={30} text={text} color="text" />
            <Guide path={`M${x} 44V168`} color={colors.border} />
          </G>
        ))}
        {DART_COLORS.map((color, index) => (
          <G key={color} transform={`translate(0 ${68 + index * 40})`}>
            <DartMark x={36} y={0} dartNumber={index + 1} />
            {WORDS.map(({ text, x, dartOffsetX }) => (
              <Dart key={text} x={x + dartOffsetX} y={0} color={color} />
            ))}
            <Path
              d="M246-4h10M240 0h16M246 4h10"
              stroke={colors.textMuted}
              strokeWidth={1.5}
            />
          </G>
        ))}
      </>
    ),
  },
  oneBreathADart: {
    description: 'Three even breaths. A dart leaves as each breath goes out.',
    drawing: (
      <>
        {[0, 1, 2].map(index => (
          <G key={index} transform={`translate(${16 + index * 96} 0)`}>
            <Path
              d="M0 128C22 128 26 44 48 44S74 128 96 128"
              fill={colors.accentSurface}
              stroke={colors.accentLight}
              strokeWidth={2.5}
            />
            <DartMark x={69} y={78} dartNumber={index + 1} />
            <Label x={28} y={150} text="in" />
            <Label x={68} y={150} text="out" color="text" />
          </G>
        ))}
        <Label x={160} y={26} text="Throw on the way out" color="text" />
      </>
    ),
  },
  slowQuickYours: {
    description: 'Three paces: slow, quick, and your own pace between the two.',
    drawing: (
      <>
        <Rect
          x={8}
          y={118}
          width={304}
          height={44}
          rx={8}
          fill={colors.accentSurface}
        />
        {PACES.map(({ text, gap, isChosen }, row) => (
          <G key={text} transform={`translate(0 ${40 + row * 50})`}>
            <Label
              x={22}
              y={4}
              text={text}
              anchor="start"
              color={isChosen ? 'text' : 'textMuted'}
            />
            <Path
              d={`M92 0h${2 * gap}`}
              stroke={isChosen ? colors.accentLight : colors.border}
              strokeWidth={3}
            />
            {[0, 1, 2].map(index => (
              <DartMark
                key={index}
                x={92 + index * gap}
                y={0}
                dartNumber={index + 1}
              />
            ))}
          </G>
        ))}
      </>
    ),
  },
  sameBeatOnDoubles: {
    description:
      'Double 20, double 10 and double 5, thrown on the beat used for scoring.',
    drawing: (
      <>
        <Board
          x={92}
          y={90}
          radius={76}
          highlights={[
            ['double', 20],
            ['double', 10],
            ['double', 5],
          ]}
        />
        <Guide path="M208 62V122M248 62V122M288 62V122" color={colors.border} />
        <Label x={248} y={42} text="Scoring" />
        <Path
          d="M208 62h80M208 122h80"
          stroke={colors.border}
          strokeWidth={3}
        />
        {['D20', 'D10', 'D5'].map((text, index) => (
          <G key={text} transform={`translate(${208 + index * 40} 0)`}>
            <Circle cy={62} r={6} fill={colors.textMuted} />
            <DartMark x={0} y={122} dartNumber={index + 1} />
            <Label x={0} y={150} text={text} color="text" />
          </G>
        ))}
      </>
    ),
  },
};
