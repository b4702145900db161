import { createTestDiary } from './createTestDiary';
import { storeEntry } from './entries';
import { storeFindings } from './findings';
import { seedOnboarding } from './seedOnboarding';

/**
 * Returns the services of an onboarded diary in documentation mode, without rendering it.
 * @param {object} [options] Options not listed here are the overrides of createTestServices.
 * @param {string} [options.conditionCode]
 * @param {(string | object)[]} [options.dailyItems] See seedOnboarding.
 * @param {Record<string, object>} [options.entries] Values by module key, by date.
 * @param {object[]} [options.findings] See storeFindings.
 */
export async function createDiary({
  conditionCode,
  dailyItems,
  entries = {},
  findings = [],
  ...overrides
} = {}) {
  const services = await createTestDiary(overrides);
  await seedOnboarding(services, { conditionCode, dailyItems });
  for (const [date, values] of Object.entries(entries)) await storeEntry(services, date, values);
  await storeFindings(services, findings);
  return services;
}
