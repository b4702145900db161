import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../constants/findingLimits';
import { FINDING_TYPES, TITLE_SUGGESTIONS } from '../../constants/findingTypes';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SuggestionChips } from '../ui/SuggestionChips';
import { TextField } from '../ui/TextField';

const COUNTER_THRESHOLD_LENGTH = 100;

/** The type chips and the title. The title has no maxLength, so that pasted text is never cut. */
export function TitleFields({ type, title, error, onChangeType, onChangeTitle }) {
  const { t } = useTranslation();
  const { length } = [...title];
  const suggestions = (TITLE_SUGGESTIONS[type] ?? []).map((code) =>
    t(`findings.titleSuggestions.${code}`),
  );

  return (
    <>
      <ChipGroup label={t('findings.editor.type')}>
        {Object.entries(FINDING_TYPES).map(([code, { icon }]) => (
          <Chip
            key={code}
            icon={icon}
            label={t(`findings.types.${code}`)}
            isSelected={code === type}
            onPress={() => onChangeType(code)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('findings.editor.title')}
        value={title}
        onChangeText={onChangeTitle}
        returnKeyType="done"
        hint={
          length >= COUNTER_THRESHOLD_LENGTH &&
          t('common.characterCount', { length, maxLength: MAX_TITLE_LENGTH })
        }
        error={error}
      />
      {title === '' && <SuggestionChips texts={suggestions} onSelect={onChangeTitle} />}
    </>
  );
}
