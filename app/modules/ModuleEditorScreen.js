import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { FieldTypeChoice } from '../../components/modules/FieldTypeChoice';
import { ModulePreview } from '../../components/modules/ModulePreview';
import { NumberSettings } from '../../components/modules/NumberSettings';
import { OptionSettings } from '../../components/modules/OptionSettings';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { MAX_LABEL_LENGTH } from '../../constants/setupLimits';
import { hasOptions } from '../../lib/modules/definitions';
import { listCatalogUnits } from '../../lib/modules/units';
import { useModuleEditor } from './useModuleEditor';

export function ModuleEditorScreen({ route }) {
  const { t } = useTranslation();
  const labelInputRef = useRef(null);
  const editor = useModuleEditor(route.params);
  const { original, form, editedModule, getError, isUsed, changeForm } = editor;

  function handleDone() {
    // Focusing scrolls the name, and so its error, into view.
    if (form.label.trim() === '') labelInputRef.current.focus();
    editor.applyForm();
  }

  return (
    <Screen>
      <StackHeader title={t(original ? 'setup.editor.editTitle' : 'setup.editor.newTitle')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <TextField
          ref={labelInputRef}
          label={t('setup.editor.label')}
          placeholder={t('setup.editor.labelPlaceholder')}
          value={form.label}
          error={getError('label')}
          onChangeText={(label) => changeForm({ label })}
          maxLength={MAX_LABEL_LENGTH}
        />
        <FieldTypeChoice
          value={form.fieldType}
          onChange={(fieldType) => changeForm({ fieldType })}
        />
        {form.fieldType === 'number' && (
          <NumberSettings
            form={form}
            catalogUnits={listCatalogUnits(original?.key)}
            getError={getError}
            onChange={changeForm}
          />
        )}
        {hasOptions(form.fieldType) && (
          <OptionSettings
            options={form.options}
            hint={isUsed ? t('setup.editor.optionsHint') : null}
            error={getError('options')}
            onChange={(options) => changeForm({ options })}
          />
        )}
        {isUsed && editedModule && editedModule.key !== original.key && (
          <Banner isAlert message={t('setup.editor.replacement')} />
        )}
        {editedModule && <ModulePreview key={form.fieldType} module={editedModule} />}
        {editor.canDelete && (
          <Button
            variant="text"
            icon="trash-can-outline"
            label={t('setup.editor.delete')}
            onPress={editor.deleteModule}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button label={t('common.done')} onPress={handleDone} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18 },
});
