import { loadDemoScenario } from './loadDemoScenario';
import { loadGeneratedScenario } from './loadGeneratedScenario';

export const GENERATED_DAY_COUNTS = {
  month: 30,
  quarter: 90,
  halfYear: 183,
  year: 365,
  large: 3653,
};

/** Fills an empty diary. name is 'demo' or a key of GENERATED_DAY_COUNTS. */
export function loadScenario(services, name, seed = 1) {
  if (name === 'demo') return loadDemoScenario(services);
  if (!(name in GENERATED_DAY_COUNTS)) {
    const names = ['demo', ...Object.keys(GENERATED_DAY_COUNTS)].join(', ');
    throw new Error(`scenario name must be one of ${names}, received ${name}`);
  }
  return loadGeneratedScenario(services, { dayCount: GENERATED_DAY_COUNTS[name], seed });
}
