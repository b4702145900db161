import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const VIEW_BOX_WIDTH = 320;
const VIEW_BOX_HEIGHT = 270;
const MAX_WINDOW_HEIGHT_FRACTION = 0.34;

/** A decorative drawing on a tinted disc. children are SVG elements in a 320 by 270 view box. */
export function PictureFrame({ color, children }) {
  const { getTint, isLargeText } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const fullHeight = Math.min(VIEW_BOX_HEIGHT, windowHeight * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <View aria-hidden style={[styles.frame, { height: isLargeText ? fullHeight / 2 : fullHeight }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Circle cx={160} cy={135} r={132} fill={getTint(color)} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
});
