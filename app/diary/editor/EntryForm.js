import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FormList } from '../../../components/layout/FormList';
import { Banner } from '../../../components/ui/Banner';
import { PAGE_PADDING } from '../../../constants/theme';
import { EntryField } from './EntryField';
import { EntryNote } from './EntryNote';
import { EntryProgress } from './EntryProgress';
import { NewModulesOffer } from './NewModulesOffer';
import { RemovalButtons } from './RemovalButtons';
import { SaveFooter } from './SaveFooter';
import { useEntryFormStore } from './useEntryFormStore';

export function EntryForm({ record, isToday, hasDraftFailure, onDraftWrite, onClose }) {
  const { t } = useTranslation();
  const store = useEntryFormStore(record, onDraftWrite);
  const modules = useStore(store, (state) => state.modules);
  const listRef = useRef(null);

  function renderField({ item: module }) {
    return (
      <EntryField
        store={store}
        module={module}
        savedValue={record.entry?.values[module.id]}
        previousValue={record.previousValues[module.id]}
        episodeCount={record.episodeCount}
        isToday={isToday}
      />
    );
  }

  return (
    <>
      {hasDraftFailure && (
        <View style={styles.notice}>
          <Banner isAlert icon="alert-outline" message={t('diary.editor.draftFailed')} />
        </View>
      )}
      <FormList
        ref={listRef}
        testID="entry-fields"
        data={modules}
        renderItem={renderField}
        ListHeaderComponent={
          <EntryProgress
            store={store}
            record={record}
            isToday={isToday}
            hasDraftFailure={hasDraftFailure}
          />
        }
        ListFooterComponent={
          <>
            <NewModulesOffer store={store} currentTemplate={record.currentTemplate} />
            <EntryNote store={store} isToday={isToday} />
            <RemovalButtons store={store} record={record} onClose={onClose} />
          </>
        }
      />
      <SaveFooter
        store={store}
        record={record}
        onInvalidField={(index) => listRef.current.scrollToIndex(index)}
        onClose={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: PAGE_PADDING, paddingBottom: 4 },
});
