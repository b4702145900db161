import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Banner } from '../../../components/ui/Banner';
import { PAGE_PADDING } from '../../../constants/theme';
import { useErrorScroll } from '../../../hooks/useErrorScroll';
import { EntryField } from './EntryField';
import { EntryNote } from './EntryNote';
import { EntryProgress } from './EntryProgress';
import { NewModulesOffer } from './NewModulesOffer';
import { RemovalButtons } from './RemovalButtons';
import { SaveFooter } from './SaveFooter';
import { useEntryFormStore } from './useEntryFormStore';

// Enough fields to fill a screen. The others render after the first paint, interruptibly.
const FIRST_PAINT_FIELD_COUNT = 6;

export function EntryForm({ record, isToday, hasDraftFailure, onDraftWrite, onClose }) {
  const { t } = useTranslation();
  const store = useEntryFormStore(record, onDraftWrite);
  const modules = useStore(store, (state) => state.modules);
  const isComplete = useDeferredValue(true, modules.length <= FIRST_PAINT_FIELD_COUNT);
  const renderedModules = isComplete ? modules : modules.slice(0, FIRST_PAINT_FIELD_COUNT);
  const { scrollRef, trackLayout, scrollToField } = useErrorScroll();

  return (
    <>
      {hasDraftFailure && (
        <View style={styles.notice}>
          <Banner isAlert icon="alert-outline" message={t('diary.editor.draftFailed')} />
        </View>
      )}
      <ScrollContent ref={scrollRef} contentContainerStyle={styles.content}>
        <EntryProgress
          store={store}
          record={record}
          isToday={isToday}
          hasDraftFailure={hasDraftFailure}
        />
        {renderedModules.map((module) => (
          <View key={module.id} onLayout={trackLayout(module.id)}>
            <EntryField
              store={store}
              module={module}
              savedValue={record.entry?.values[module.id]}
              previousValue={record.previousValues[module.id]}
              episodeCount={record.episodeCount}
              isToday={isToday}
            />
          </View>
        ))}
        {isComplete && (
          <>
            <NewModulesOffer store={store} currentTemplate={record.currentTemplate} />
            <EntryNote store={store} isToday={isToday} />
            <RemovalButtons store={store} record={record} onClose={onClose} />
          </>
        )}
      </ScrollContent>
      <SaveFooter store={store} record={record} onInvalidField={scrollToField} onClose={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: PAGE_PADDING, paddingBottom: 4 },
  content: { paddingTop: 0 },
});
