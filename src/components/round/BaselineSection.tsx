import type { ReactElement } from 'react';
import Svg, { Circle, Line, Rect, Text } from 'react-native-svg';
import { MIN_BASELINE_ROUND_COUNT } from '../../coaching/baseline';
import type { RoundCoaching } from '../../coaching/roundCoaching';
import { useProFeature } from '../../hooks/useProFeature';
import type { Units } from '../../storage/schemas';
import { colors, fonts } from '../../theme';
import { ProPrompt } from '../ProPrompt';
import { BaselineProgress } from './BaselineProgress';
import { DeltaTable } from './DeltaTable';

const ART_DOT_YS = [44, 34, 48, 39, 31, 46, 36, 42];

/** An illustration of one round standing out from the usual band. It holds no data. */
function BaselineArt(): ReactElement {
  return (
    <Svg width="100%" height={64} viewBox="0 0 300 64">
      <Rect y={24} width={300} height={32} rx={8} fill={colors.accentSurface} />
      <Line
        x1={52}
        x2={292}
        y1={40}
        y2={40}
        stroke={colors.accentLight}
        strokeDasharray="3 4"
      />
      <Text
        x={10}
        y={44}
        fill={colors.accentLight}
        fontFamily={fonts.semiBold}
        fontSize={12}
      >
        Usual
      </Text>
      {ART_DOT_YS.map((y, index) => (
        <Circle
          key={index}
          cx={66 + index * 26}
          cy={y}
          r={4}
          fill={colors.textMuted}
        />
      ))}
      <Line x1={278} x2={278} y1={10} y2={40} stroke={colors.success} />
      <Circle cx={278} cy={10} r={6} fill={colors.success} />
    </Svg>
  );
}

interface BaselineSectionProps {
  coaching: RoundCoaching;
  units: Units;
}

/** The baseline's progress, which is free, and the deltas, which need PRO. */
export function BaselineSection({
  coaching: { deltas, baselineRoundCount },
  units,
}: BaselineSectionProps): ReactElement {
  const { isUnlocked } = useProFeature('baselineDeltas');
  return (
    <>
      {isUnlocked && deltas && (
        <DeltaTable
          deltas={deltas}
          baselineRoundCount={baselineRoundCount}
          units={units}
        />
      )}
      {baselineRoundCount < MIN_BASELINE_ROUND_COUNT && <BaselineProgress />}
      {!isUnlocked && (
        <ProPrompt feature="baselineDeltas">
          <BaselineArt />
        </ProPrompt>
      )}
    </>
  );
}
