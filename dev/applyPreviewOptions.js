import { openDiary } from '../actions/openDiary';
import { getSettings } from '../db/settings';
import { scaleText } from './browser/scaleText';
import { attachLabSheets } from './browser/attachLabSheets';
import { loadScenario } from './scenarios/loadScenario';

const STORAGE_FAULTS = {
  full: { shouldFailWrites: true },
  unreadable: { shouldFailReads: true },
  slow: { readDelayMilliseconds: 2000 },
};

/** Starts the fault once the app has launched, so that it reaches the screens. */
function injectStorageFault({ databaseFaults, files, splashScreen }, faultName) {
  splashScreen.hide = () => {
    Object.assign(databaseFaults, STORAGE_FAULTS[faultName]);
    if (faultName === 'full') files.failWrites();
  };
}

async function fillEmptyDiary(services, { scenario, seed = '1' }) {
  const database = await openDiary(services);
  const { isOnboarded } = await database.read(getSettings);
  if (!isOnboarded) {
    await loadScenario({ ...services, database }, scenario, Number(seed));
    if (scenario === 'demo') await attachLabSheets({ ...services, database });
  }
  await database.close();
}

/**
 * Applies the page's query parameters.
 * @param {object} options
 * @param {'demo' | 'large'} [options.scenario] Fills an empty diary.
 * @param {string} [options.seed] The integer seed of a generated scenario.
 * @param {'granted' | 'denied'} [options.camera]
 * @param {'granted' | 'denied'} [options.notifications]
 * @param {'none'} [options.passcode]
 * @param {keyof typeof STORAGE_FAULTS | 'broken'} [options.storage] 'broken' fails the launch.
 * @param {string} [options.fontScale] Such as 2. window.setFontScale changes it later.
 */
export async function applyPreviewOptions(services, options) {
  if (options.scenario) await fillEmptyDiary(services, options);
  services.photoPicker.setPermission(options.camera ?? 'granted');
  services.notifier.setPermission(options.notifications ?? 'granted');
  services.authenticator.setAvailable(options.passcode !== 'none');
  window.setFontScale = scaleText(Number(options.fontScale ?? 1));
  if (options.storage === 'broken') services.databaseFaults.shouldFailReads = true;
  else if (options.storage) injectStorageFault(services, options.storage);
}
