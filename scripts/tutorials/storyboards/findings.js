export const FINDINGS = {
  id: 'findings',
  steps: {
    async start({ t, findControl, tapControl, captureScreen }) {
      await tapControl(findControl('button', t('episodes.start')));
      await captureScreen(1000);
      await captureScreen();
    },
    async end({ t, page, findControl, tapControl, captureScreen, holdFrame }) {
      await page.clock.fastForward('42:00');
      await captureScreen(500);
      await tapControl(findControl('button', t('episodes.end')));
      await holdFrame(1500);
      // The toast with Undo would otherwise cover the next step's controls.
      await page.clock.fastForward('00:10');
      await captureScreen();
    },
    async open({ t, findControl, tapControl }) {
      await tapControl(findControl('tab', t('common.tabs.Findings')));
      await tapControl(findControl('button', t('findings.add')));
    },
    async type({ t, findControl, tapControl }) {
      await tapControl(findControl('radio', t('findings.types.lab')));
      await tapControl(findControl('button', t('findings.titleSuggestions.blood')));
    },
    async value({ t, findControl, scrollToControl, tapControl, typeText }) {
      await tapControl(findControl('button', t('labs.add')));
      await scrollToControl(findControl('textbox', t('labs.name')), { position: 0.2 });
      await tapControl(findControl('button', 'CRP'));
      await typeText(findControl('textbox', t('labs.result')), '18');
    },
    async range({ t, findControl, scrollToControl }) {
      await scrollToControl(findControl('textbox', t('labs.refHigh')), { position: 0.65 });
    },
    async save({ t, findControl, tapControl, captureThumbnail }) {
      await tapControl(findControl('button', t('common.save')));
      await captureThumbnail();
    },
  },
};
