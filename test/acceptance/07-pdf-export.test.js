import { loadParticipation } from '../../actions/research/credentials';
import { listDates } from '../../lib/dates';
import { storeEntry } from '../support/entries';
import { getReportText } from '../support/evaluation';
import { exportPdf, openEvaluationTab } from '../support/evaluationScreens';
import { createResearchDiary, readResearchStatus } from '../support/research';

test('30 days export as a PDF with charts and min, mean and max, and no participant ID', async () => {
  const services = await createResearchDiary();
  for (const [index, date] of listDates('2026-12-16', '2027-01-14').entries()) {
    await storeEntry(services, date, { pain: index % 2 === 0 ? 2 : 7 });
  }
  const { credentials } = await services.database.read((connection) =>
    loadParticipation(services, connection),
  );
  const { participantNumber } = await readResearchStatus(services);
  await openEvaluationTab(services);

  const file = await exportPdf(services);

  expect(file).toMatchObject({
    name: 'Okapi-report_2026-12-16_to_2027-01-14.pdf',
    mimeType: 'application/pdf',
  });
  const text = getReportText(file.text);
  expect(text).toContain('30 of 30 days');
  expect(text).toContain('Min Mean Max Days Pain (0 = None, 10 = Worst imaginable) 2 4.5 7 30');
  expect(file.text).toMatch(/Course over time[\s\S]*<path d="M[\d.,]+(L[\d.,]+){29}"/);
  expect(credentials.participantId).toEqual(expect.any(String));
  expect(file.text).not.toContain(credentials.participantId);
  expect(file.text).not.toContain(participantNumber);
});
