import Svg, { Circle, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/theme';

/** The logo of assets/logo.svg. */
export function BrandMark({ size = 32 }) {
  const { accent, headerBackground, headerText } = LIGHT_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={headerBackground} />
      <Rect x={20} y={58} width={15} height={22} rx={7.5} fill={headerText} />
      <Rect x={42.5} y={47} width={15} height={33} rx={7.5} fill={headerText} />
      <Rect x={65} y={40} width={15} height={40} rx={7.5} fill={accent} />
      <Circle cx={72.5} cy={27.5} r={8.5} fill={accent} />
    </Svg>
  );
}
