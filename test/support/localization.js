import { createI18n } from '../../i18n';
import { createFormatter } from '../../lib/createFormatter';

export function createLocalization(language = 'en') {
  const { t } = createI18n(language);
  const formatter = createFormatter({ language, regionCode: 'GB', uses24HourClock: true }, t);
  return { t, formatter };
}
