import fc from 'fast-check';

import { recoverFindingDraft } from '../../../actions/findings/findingDraft';
import { sweepPhotos } from '../../../actions/findings/sweepPhotos';
import { launchDiary } from '../../../actions/launchDiary';
import { createFormatter } from '../../../lib/createFormatter';
import { createBackupBytes, restoreBytes } from '../backups';
import { createCommand } from './createCommand';

const TIME_ZONES = ['Europe/Berlin', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'];

async function advanceTime(model, { services }, { minuteCount }) {
  model.currentTime += minuteCount * 60_000;
  services.clock.advanceMinutes(minuteCount);
}

async function changeTimeZone(model, { services }, { timeZone }) {
  model.timeZone = timeZone;
  services.clock.setTimeZone(timeZone);
}

async function changeLanguage(model, app) {
  const language = app.formatter.language === 'en' ? 'de' : 'en';
  app.formatter = createFormatter({ language }, app.t);
}

async function restartApp(model, app) {
  await app.services.database.close();
  app.services = { ...app.services, database: await launchDiary(app.services) };
  await recoverFindingDraft(app.services);
  await sweepPhotos(app.services);
}

async function restoreNewBackup(model, { services }) {
  await restoreBytes(services, await createBackupBytes(services));
}

// Settings cannot be reached while the finding editor is open.
const isEditorClosed = (model) => model.findingDraft === null;

export const DEVICE_COMMANDS = [
  createCommand({ minuteCount: fc.nat(36 * 60) }, advanceTime),
  createCommand({ timeZone: fc.constantFrom(...TIME_ZONES) }, changeTimeZone),
  createCommand({}, changeLanguage, isEditorClosed),
  createCommand({}, restartApp),
  createCommand({}, restoreNewBackup, isEditorClosed),
];
