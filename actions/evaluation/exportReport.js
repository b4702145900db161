import { REPORT_MARGIN_POINTS } from '../../constants/report';
import { listDosesOfEpisodes } from '../../db/doses';
import { listLatestLabValuesBefore } from '../../db/findingChildren';
import { getProfile } from '../../db/profile';
import { getSettings } from '../../db/settings';
import { addDoses } from '../../lib/episodes/episodeRules';
import { evaluateRecords } from '../../lib/evaluation/evaluateRecords';
import { addPreviousLabValues } from '../../lib/evaluation/listLabSeries';
import { getConditionLabel } from '../../lib/modules/conditions';
import { buildReportHtml } from '../../lib/report/buildReportHtml';
import { getPaperSize } from '../../lib/report/layout';
import { getCurrentTimestamp, getToday } from '../../lib/timestamps';
import { loadRecords } from './loadRecords';

/** @typedef {'reading' | 'drawing' | 'printing'} ReportStep */

async function loadReportInput({ database, clock, locale }, range, t) {
  const { records, earlierLabValues, profile, settings } = await database.read(
    async (connection) => ({
      records: await loadRecords(connection, range),
      earlierLabValues: await listLatestLabValuesBefore(connection, range.startDate),
      profile: await getProfile(connection),
      settings: await getSettings(connection),
    }),
  );
  const evaluation = evaluateRecords(records, getCurrentTimestamp(clock), t);
  const labSeries = addPreviousLabValues(evaluation.labSeries, earlierLabValues);
  const treatedIds = evaluation.findings
    .filter(({ doseCount }) => doseCount > 0)
    .map(({ id }) => id);
  const doses = await database.read((connection) => listDosesOfEpisodes(connection, treatedIds));
  return {
    evaluation: { ...evaluation, labSeries, findings: addDoses(evaluation.findings, doses) },
    patientName: settings.patientName,
    conditionLabel: getConditionLabel(profile, t),
    questions: settings.reportQuestions,
    exclusions: settings.reportExclusions,
    paperSize: getPaperSize(locale.getLocale().regionCode),
    today: getToday(clock),
  };
}

/**
 * Builds the PDF report of range with the stored options, and opens the share sheet.
 * @param {import('../../lib/evaluation/formatFigures').Localization} localization
 * @param {(step: ReportStep | null) => void | Promise<void>} onStep Awaited before each piece of
 *   work, and called with null once the file exists.
 */
export async function exportReport(services, range, localization, onStep) {
  const { t } = localization;
  await onStep('reading');
  const input = await loadReportInput(services, range, t);

  const builder = buildReportHtml(input, localization);
  let result;
  do {
    await onStep('drawing');
    result = builder.next();
  } while (!result.done);

  await onStep('printing');
  const temporaryUri = await services.printer.printToFile({
    html: result.value,
    paperSize: input.paperSize,
    marginPoints: REPORT_MARGIN_POINTS,
  });
  // The name shows up in mail and chat previews, so it has neither patient nor condition.
  const fileName = `${t('report.fileName', range)}.pdf`;
  const uri = await services.files.importFile(temporaryUri, 'exports', fileName);

  await onStep(null);
  await services.shareSheet.shareFile(uri, {
    mimeType: 'application/pdf',
    title: t('report.title'),
  });
}
