import Svg, { G, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '../../constants/theme';

// The mark has the same colors in both themes, like the app icon.
const BRAND_COLOR = LIGHT_COLORS.primary;
const PAGE_COLOR = LIGHT_COLORS.onPrimary;

export function Logo({ size = 104 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={BRAND_COLOR} />
      <Rect x={27} y={19} width={48} height={62} rx={8} fill={PAGE_COLOR} />
      <G fill={BRAND_COLOR}>
        <Rect x={34} y={19} width={3} height={62} />
        <Path d="M76 30Q60 30 48 39Q62 36 76 38Z" />
        <Path d="M76 44Q58 44 43 54Q60 50 76 52Z" />
        <Path d="M76 58Q63 58 52 67Q64 64 76 66Z" />
      </G>
    </Svg>
  );
}
