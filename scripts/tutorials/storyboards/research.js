export const RESEARCH = {
  id: 'research',
  steps: {
    async open({ t, findControl, tapControl, captureThumbnail }) {
      await tapControl(findControl('tab', t('common.tabs.Settings')));
      await tapControl(findControl('button', t('settings.research'), { isPrefix: true }));
      await captureThumbnail({ position: 0.38 });
    },
    async read({ t, page, findControl, scrollToControl, tapControl, holdFrame }) {
      await tapControl(findControl('button', t('research.off.action')));
      await holdFrame(1500);
      await scrollToControl(page.getByText(t('research.consent.kept.title'), { exact: true }));
      await holdFrame(1500);
    },
    async history({ t, findControl, tapControl }) {
      await tapControl(findControl('checkbox', t('research.consent.history'), { isPrefix: true }));
    },
    async accept({ t, page, findControl, tapControl }) {
      await tapControl(
        findControl('checkbox', t('research.consent.agreement'), { isPrefix: true }),
      );
      const result = page.getByText(t('research.status.sent.title'));
      await tapControl(findControl('button', t('research.consent.accept')), { result });
    },
    async shared({ t, page, findControl, scrollToControl, tapControl, holdFrame }) {
      await tapControl(findControl('button', t('research.shared.link'), { isPrefix: true }));
      const heading = page.getByText(t('research.shared.records'), { exact: true });
      await scrollToControl(heading, { position: 0.05 });
      await holdFrame(1500);
      await tapControl(findControl('button', t('common.back')));
    },
    async withdraw({ t, page, findControl, tapControl, holdFrame }) {
      const name = t('research.withdrawal.action');
      await tapControl(findControl('button', name));
      await holdFrame(2000);
      const result = page.getByText(t('research.off.action'));
      await tapControl(page.getByTestId('dialog').getByRole('button', { name }), { result });
    },
  },
};
