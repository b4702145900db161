import { foldText } from '../lib/foldText';

/** Returns the search_text of a record: texts and the text answers among values, folded. */
export async function buildSearchText(connection, texts, values) {
  const textModules = await connection.getAllAsync(
    "SELECT id FROM modules WHERE field_type = 'text'",
  );
  const textValues = textModules.map((module) => values[module.id] ?? '');
  return foldText([...texts, ...textValues].join(' '));
}
