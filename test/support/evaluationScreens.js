import { pressButton, pressControl } from './controls';
import { flushTimers, renderApp } from './renderApp';

export async function openEvaluationTab(services) {
  await renderApp({ services });
  await pressControl('tab', 'Evaluation');
}

/** Presses "Export PDF", and returns the shared file. The fake printer's PDF holds the HTML. */
export async function exportPdf({ shareSheet }) {
  const fileCount = shareSheet.sharedFiles.length;
  await pressButton('Export PDF');
  await flushTimers();
  expect(shareSheet.sharedFiles).toHaveLength(fileCount + 1);
  return shareSheet.sharedFiles.at(-1);
}
