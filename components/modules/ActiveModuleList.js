import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { MIN_TOUCH_SIZE, PAGE_PADDING, RADII } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { getModuleLabel } from '../../lib/modules/describeModule';
import { IconButton } from '../ui/IconButton';
import { ModuleRow } from './ModuleRow';

// The pan gesture activates just after the long press, so scrolling and swiping back still work.
const LONG_PRESS_MILLISECONDS = 200;
const PAN_DELAY_MILLISECONDS = LONG_PRESS_MILLISECONDS + 20;

// An active pan cancels the press under it, so it covers only the column of the handles.
const PAN_AREA = { left: 0, width: 2 * PAGE_PADDING + MIN_TOUCH_SIZE };

function DraggableRow({ module, isFirst, isLast, onPressHandle, ...rowProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();

  function handleLongPress() {
    haptics.signalSelection();
    startDrag();
  }

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <ModuleRow
        isActive
        module={module}
        handle={
          <IconButton
            icon="drag-vertical"
            color="secondaryText"
            label={t('setup.move.title', { label: getModuleLabel(module, t) })}
            onPress={() => onPressHandle(module)}
            onLongPress={handleLongPress}
            delayLongPress={LONG_PRESS_MILLISECONDS}
          />
        }
        {...rowProps}
      />
    </View>
  );
}

/** The screen's scrolling body: header, the active modules in their order, and footer. */
export function ActiveModuleList({ modules, header, footer, emptyContent, onMove, ...rowProps }) {
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop(PAN_AREA).activateAfterLongPress(PAN_DELAY_MILLISECONDS),
    [],
  );
  return (
    <ReorderableList
      data={modules}
      keyExtractor={({ key }) => key}
      renderItem={({ item, index }) => (
        <DraggableRow
          module={item}
          isFirst={index === 0}
          isLast={index === modules.length - 1}
          {...rowProps}
        />
      )}
      onReorder={({ from, to }) => onMove(from, to)}
      panGesture={panGesture}
      initialNumToRender={modules.length}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyContent}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingTop: 4, paddingBottom: PAGE_PADDING },
  cell: { borderWidth: 1, borderTopWidth: 0 },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
