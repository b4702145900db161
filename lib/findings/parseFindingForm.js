import { MAX_EPISODE_COUNT, MAX_TITLE_LENGTH } from '../../constants/findingLimits';
import { isBlankLabRow, parseLabRow } from '../labs/labRow';
import { countSecondsBetween } from '../timestamps';
import { parseFieldInputs } from '../values/fieldInput';
import { toFormError } from '../values/toFormError';
import { createFinding } from './createFinding';
import { getFormEnd } from './findingForm';

/** @typedef {import('../values/toFormError').FormError} FormError */

function createError(name, parameters) {
  return { key: `findings.errors.${name}`, ...parameters };
}

function findTitleError(title) {
  if (title === '') return createError('titleRequired');
  const isTooLong = [...title].length > MAX_TITLE_LENGTH;
  return isTooLong ? createError('titleTooLong', { max: MAX_TITLE_LENGTH }) : null;
}

function findTimeErrors(form, endAt, now, savedFinding) {
  // A saved time stays valid after the device clock is set back.
  const savedTimes =
    savedFinding?.type === form.type ? [savedFinding.startAt, savedFinding.endAt] : [];
  const isRefusedFuture = (timestamp) =>
    form.type !== 'visit' &&
    !savedTimes.includes(timestamp) &&
    countSecondsBetween(now, timestamp) > 0;

  if (isRefusedFuture(form.startAt)) return { start: createError('startInFuture') };
  if (endAt === null) {
    return form.endMode === 'duration' ? { end: createError('durationInvalid') } : {};
  }
  if (countSecondsBetween(form.startAt, endAt) < 0) return { end: createError('endBeforeStart') };
  return isRefusedFuture(endAt) ? { end: createError('endInFuture') } : {};
}

function parseEpisodeFields(form, { modules, formatter, savedFinding }) {
  if (form.type !== 'episode') return { fields: {}, errors: {} };

  const answers = parseFieldInputs(modules, form.inputs, formatter, savedFinding?.values);
  const errors = Object.fromEntries(
    Object.entries(answers.errors).map(([moduleId, error]) => [
      `inputs.${moduleId}`,
      toFormError(error),
    ]),
  );
  const episodeCount = /^\d+$/.test(form.episodeCount.trim()) ? Number(form.episodeCount) : 0;
  if (episodeCount < 1 || episodeCount > MAX_EPISODE_COUNT) {
    errors.episodeCount = createError('countInvalid', { max: MAX_EPISODE_COUNT });
  }
  const isOngoing = form.endMode === 'ongoing';
  return { fields: { values: answers.values, episodeCount, isOngoing }, errors };
}

function parseLabRows(rows, decimalSeparator) {
  const labValues = [];
  const errors = {};
  for (const row of rows.filter((candidate) => !isBlankLabRow(candidate))) {
    const result = parseLabRow(row, decimalSeparator);
    if (result.labValue) labValues.push(result.labValue);
    for (const [field, error] of Object.entries(result.errors ?? {})) {
      errors[`labRows.${row.id}.${field}`] = error;
    }
  }
  return { labValues, errors };
}

/**
 * Validates form and converts it to a finding.
 * @param {import('./findingForm').FindingForm} form
 * @param {object} context
 * @param {object[]} context.modules The described modules that form.inputs can refer to.
 * @param {object | null} context.savedFinding
 * @param {string} context.now
 * @param {string} context.timeZone
 * @param {object} context.formatter
 * @returns {{finding: object | null, errors: Record<string, FormError>}}
 *   errors is keyed by field path: title, start, end, episodeCount,
 *   inputs.<moduleId> or labRows.<rowId>.<field>. finding is null if there is an error.
 */
export function parseFindingForm(form, context) {
  const { savedFinding, now, timeZone, formatter } = context;
  const title = form.title.trim();
  const titleError = findTitleError(title);
  const endAt = getFormEnd(form, timeZone);
  const episode = parseEpisodeFields(form, context);
  const labs = parseLabRows(form.labRows, formatter.decimalSeparator);

  const errors = {
    ...(titleError && { title: titleError }),
    ...findTimeErrors(form, endAt, now, savedFinding),
    ...episode.errors,
    ...labs.errors,
  };
  if (Object.keys(errors).length > 0) return { finding: null, errors };

  const finding = createFinding({
    id: form.id,
    type: form.type,
    title,
    description: form.description.trim(),
    startAt: form.startAt,
    endAt,
    severity: form.severity,
    ...episode.fields,
    labValues: labs.labValues,
    attachments: form.attachments,
    createdAt: savedFinding?.createdAt ?? now,
    updatedAt: now,
  });
  return { finding, errors };
}
