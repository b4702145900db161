import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { createSelectionPaths, findNearestPointIndex } from '../../lib/charts/selection';
import { Chart } from './Chart';
import { PointStepper } from './PointStepper';

/**
 * A chart in which a tap selects the nearest point.
 * @param {{summary: string, formatPoint: (pointIndex: number) => string}} props summary is spoken.
 */
export function SelectableChart({ chart, color, summary, formatPoint }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const touchRef = useRef(null);
  const { plot } = chart;
  const pointCount = plot.points.length;
  // A reload can remove the selected point.
  const hasSelection = selectedIndex !== null && selectedIndex < pointCount;

  function recordTouch({ nativeEvent }) {
    touchRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    return false;
  }

  // A press by keyboard or screen reader has no touch, and selects the latest point.
  function selectPoint() {
    const touch = touchRef.current;
    touchRef.current = null;
    haptics.signalSelection();
    setSelectedIndex(touch ? findNearestPointIndex(plot, touch.x, touch.y) : pointCount - 1);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={summary}
        accessibilityHint={t('evaluation.chart.hint')}
        onStartShouldSetResponderCapture={recordTouch}
        onPress={selectPoint}
      >
        <View style={styles.layers}>
          <Chart chart={chart} color={color} />
          {hasSelection && (
            <Chart
              chart={{ ...chart, paths: createSelectionPaths(plot, selectedIndex), labels: [] }}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </Pressable>
      {hasSelection && (
        <PointStepper
          text={formatPoint(selectedIndex)}
          index={selectedIndex}
          pointCount={pointCount}
          onSelect={setSelectedIndex}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // locationX and locationY are relative to the touched view, which has to be the Pressable.
  layers: { pointerEvents: 'none' },
});
