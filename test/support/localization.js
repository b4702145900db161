import { createTranslator } from '../../i18n';
import { createFormatter } from '../../lib/createFormatter';

export function createLocalization(language = 'en') {
  const t = createTranslator(language);
  const formatter = createFormatter({ language, regionCode: 'GB', uses24HourClock: true }, t);
  return { t, formatter };
}
