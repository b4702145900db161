import { toLabRow } from '../labs/labRow';
import { countSecondsBetween } from '../timestamps';
import { isBlankInput, toFieldInputs } from '../values/fieldInput';
import { createFinding } from './createFinding';
import { addSeconds, splitSeconds, truncateToMinute } from './findingTimes';

/**
 * A finding while it is edited. convertFindingDraft gives the draft that is stored as JSON.
 * @typedef {object} FindingForm
 * @property {string} id
 * @property {string} type
 * @property {string} title
 * @property {string} description
 * @property {string} startAt
 * @property {string | null} openedAt When a new finding was opened; null once a time is picked.
 * @property {'unknown' | 'ongoing' | 'duration' | 'time'} endMode
 * @property {string | null} endAt Used in the end mode 'time'.
 * @property {{hours: string, minutes: string, seconds: string}} duration Used in 'duration'.
 * @property {number | null} severity
 * @property {string} episodeCount
 * @property {Record<string, unknown>} inputs Field inputs of the detail questions, by module ID.
 * @property {import('../labs/labRow').LabRow[]} labRows
 * @property {{id: string, fileName: string}[]} attachments
 */

// An episode below this duration is edited by its duration, since a time picker has no seconds.
const SHORT_EPISODE_SECONDS = 3600;
const DURATION_PART_PATTERN = /^\d{0,4}$/;

function toDurationInput(secondCount) {
  const parts = Object.entries(splitSeconds(Math.max(secondCount, 0)));
  return Object.fromEntries(parts.map(([unit, count]) => [unit, count > 0 ? String(count) : '']));
}

/** Returns the typed duration in seconds, or null if a part is not a whole number. */
function parseDurationInput({ hours, minutes, seconds }) {
  const parts = [hours, minutes, seconds].map((text) => text.trim());
  if (!parts.every((text) => DURATION_PART_PATTERN.test(text))) return null;
  return parts.reduce((total, text) => total * 60 + Number(text), 0);
}

function getEndMode({ type, endAt, isOngoing }, secondCount) {
  if (isOngoing) return 'ongoing';
  if (endAt === null) return 'unknown';
  const isShort = secondCount > 0 && secondCount < SHORT_EPISODE_SECONDS;
  return type === 'episode' && isShort ? 'duration' : 'time';
}

/** @returns {FindingForm} */
export function toFindingForm(finding, modules, formatter) {
  const secondCount = countSecondsBetween(finding.startAt, finding.endAt ?? finding.startAt);
  return {
    id: finding.id,
    type: finding.type,
    title: finding.title,
    description: finding.description,
    startAt: finding.startAt,
    openedAt: null,
    endMode: getEndMode(finding, secondCount),
    endAt: finding.endAt,
    duration: toDurationInput(secondCount),
    severity: finding.severity,
    episodeCount: String(finding.episodeCount),
    inputs: toFieldInputs(modules, finding.values, formatter),
    labRows: finding.labValues.map((labValue) => toLabRow(labValue, formatter)),
    attachments: finding.attachments,
  };
}

/** Returns the form of a new finding that starts now. An episode is titled episodeName. */
export function createFindingForm({ id, type, now, episodeName }, formatter) {
  const title = type === 'episode' ? episodeName : '';
  const finding = createFinding({ id, type, title, startAt: truncateToMinute(now) });
  return { ...toFindingForm(finding, [], formatter), openedAt: now };
}

/** Returns the end that form describes, or null if it has none or its duration is unusable. */
export function getFormEnd(form, timeZone) {
  if (form.endMode === 'time') return form.endAt;
  const secondCount = form.endMode === 'duration' ? parseDurationInput(form.duration) : null;
  if (!secondCount) return null;
  // An unchanged end keeps the offset at which it was recorded.
  const isUnchanged = form.endAt && countSecondsBetween(form.startAt, form.endAt) === secondCount;
  return isUnchanged ? form.endAt : addSeconds(form.startAt, secondCount, timeZone);
}

/** Switches the end mode, and carries the current end over between a time and a duration. */
export function changeEndMode(form, endMode, { now, timeZone }) {
  const endAt = getFormEnd(form, timeZone) ?? form.endAt;
  if (endMode === 'time') {
    const wasOngoing = form.endMode === 'ongoing';
    return { ...form, endMode, endAt: endAt ?? (wasOngoing ? now : form.startAt) };
  }
  const duration = toDurationInput(countSecondsBetween(form.startAt, endAt ?? form.startAt));
  return { ...form, endMode, endAt, duration };
}

/** Sets a picked end. An end in the minute of the start never precedes its hidden seconds. */
export function changeEnd(form, endAt) {
  const isStartMinute = endAt === truncateToMinute(form.startAt);
  return { ...form, endAt: isStartMinute ? form.startAt : endAt, openedAt: null };
}

/** Sets the typed duration. While the start is still the default, the episode has just ended. */
export function changeDuration(form, duration, timeZone) {
  const secondCount = parseDurationInput(duration);
  if (form.openedAt === null || secondCount === null) return { ...form, duration };
  return { ...form, duration, startAt: addSeconds(form.openedAt, -secondCount, timeZone) };
}

/** Switches the type. episodeName is the default title of an episode. */
export function changeType(form, type, episodeName, timeZone) {
  if (type === form.type) return form;
  if (type === 'episode') return { ...form, type, title: form.title || episodeName };

  const title = form.title === episodeName ? '' : form.title;
  const endAt = getFormEnd(form, timeZone);
  return { ...form, type, title, endAt, endMode: endAt === null ? 'unknown' : 'time' };
}

/** Returns whether saving would drop input that only an episode can hold. */
export function hasUnusedEpisodeDetails(form) {
  return form.type !== 'episode' && (form.episodeCount !== '1' || !isBlankInput(form.inputs));
}
