import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Photo } from '../../components/photos/Photo';
import { usePhotoZoom } from '../../components/photos/usePhotoZoom';
import { IconButton } from '../../components/ui/IconButton';

const ZOOM_STEP = 2;

/** Route parameters: {fileNames: string[], initialIndex: number}. */
export function PhotoViewerScreen({ route }) {
  const { t } = useTranslation();
  const { fileNames, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const canMove = (step) => fileNames[index + step] !== undefined;
  const zoom = usePhotoZoom((step) => canMove(step) && setIndex(index + step));

  function movePhoto(step) {
    zoom.resetZoom();
    setIndex(index + step);
  }

  return (
    <Screen>
      <StackHeader
        title={t('findings.photos.photo', { number: index + 1, total: fileNames.length })}
      />
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} onLayout={zoom.handleLayout} style={styles.frame}>
          <Animated.View style={[styles.photo, zoom.animatedStyle]}>
            <Photo fileName={fileNames[index]} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Footer>
        <View style={styles.controls}>
          <IconButton
            icon="arrow-left"
            label={t('findings.photos.previous')}
            disabled={!canMove(-1)}
            onPress={() => movePhoto(-1)}
          />
          <IconButton
            icon="magnify-minus-outline"
            label={t('findings.photos.zoomOut')}
            onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('findings.photos.zoomIn')}
            onPress={() => zoom.zoomBy(ZOOM_STEP)}
          />
          <IconButton
            icon="arrow-right"
            label={t('findings.photos.next')}
            disabled={!canMove(1)}
            onPress={() => movePhoto(1)}
          />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // The untransformed frame receives the touches, so that gesture coordinates are not scaled.
  photo: { flex: 1, pointerEvents: 'none' },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});
