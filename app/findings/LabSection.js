import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabRowCard } from '../../components/labs/LabRowCard';
import { LabValueRow } from '../../components/labs/LabValueRow';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useFormatter } from '../../context/FormatterContext';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useConfirm } from '../../hooks/useConfirm';
import { getLabFlag } from '../../lib/labs/getLabFlag';
import { changeLabRow, createLabRow, isBlankLabRow, parseLabRow } from '../../lib/labs/labRow';
import {
  listLabSuggestions,
  suggestLabNames,
  suggestLabUnits,
} from '../../lib/labs/labSuggestions';

/** The lab values of the editor. A valid row collapses unless it is the one being edited. */
export function LabSection({ rows, history, errors, onChange, trackLayout }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { createId } = useServices();
  const { conditionCode } = useProfile();
  const confirmAction = useConfirm();
  const [activeRowId, setActiveRowId] = useState(null);
  const suggestions = useMemo(
    () => listLabSuggestions(history, conditionCode, formatter.language),
    [history, conditionCode, formatter.language],
  );

  function addRow() {
    const row = createLabRow(createId());
    setActiveRowId(row.id);
    onChange([...rows, row]);
  }

  function changeRow(row, field, text) {
    const changedRow = changeLabRow(row, field, text, suggestions, formatter);
    setActiveRowId(row.id);
    onChange(rows.map((other) => (other.id === row.id ? changedRow : other)));
  }

  async function removeRow(row) {
    const dialog = { title: t('labs.removeTitle'), confirmLabel: t('findings.editor.remove') };
    if (isBlankLabRow(row) || (await confirmAction(dialog))) {
      onChange(rows.filter((other) => other.id !== row.id));
    }
  }

  function renderRow(row, index) {
    const { labValue } = parseLabRow(row, formatter.decimalSeparator);
    if (labValue && row.id !== activeRowId) {
      return <LabValueRow labValue={labValue} onPress={() => setActiveRowId(row.id)} />;
    }
    return (
      <LabRowCard
        row={row}
        number={index + 1}
        flag={labValue ? getLabFlag(labValue) : null}
        names={suggestLabNames(suggestions, row, rows)}
        units={suggestLabUnits(suggestions, row)}
        getError={(field) => errors[`labRows.${row.id}.${field}`]}
        onChange={(field, text) => changeRow(row, field, text)}
        onRemove={() => removeRow(row)}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('labs.title')}</SectionTitle>
      {rows.map((row, index) => (
        <View key={row.id} onLayout={trackLayout(`labRows.${row.id}`)}>
          {renderRow(row, index)}
        </View>
      ))}
      <Button variant="outline" icon="plus" label={t('labs.add')} onPress={addRow} />
    </>
  );
}
