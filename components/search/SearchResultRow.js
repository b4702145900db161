import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTRY_APPEARANCE, FINDING_TYPES } from '../../constants/findingTypes';
import { useFormatter } from '../../context/FormatterContext';
import { createExcerpt, highlightTerms } from '../../lib/search/createExcerpt';
import { getDatePart } from '../../lib/timestamps';
import { ListRow } from '../ui/ListRow';
import { HighlightedText } from './HighlightedText';

/** @param {{result: import('../../db/search').SearchResult, terms: string[]}} props */
export const SearchResultRow = memo(function SearchResultRow({ result, terms, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isEntry = result.kind !== 'finding';
  const { icon, color } = isEntry ? ENTRY_APPEARANCE : FINDING_TYPES[result.findingType];
  const date = formatter.formatDate(getDatePart(result.occurredAt), 'medium');
  return (
    <ListRow
      icon={icon}
      color={color}
      title={
        isEntry ? (
          date
        ) : (
          <HighlightedText variant="bodyStrong" segments={highlightTerms(result.title, terms)} />
        )
      }
      subtitle={
        isEntry
          ? t(`search.${result.kind}`)
          : `${date} · ${t(`findings.types.${result.findingType}`)}`
      }
      onPress={() => onPress(result)}
    >
      {result.text !== '' && (
        <HighlightedText variant="caption" segments={createExcerpt(result.text, terms)} />
      )}
    </ListRow>
  );
});
