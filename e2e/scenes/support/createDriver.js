const { createI18n } = require('../../../i18n');
const { chooseFiles, pickDateTime } = require('../../support/preview');

const TOAST_DURATION_MILLISECONDS = 10_000;

/** Resolves once the page has neither changed nor queried the database for two intervals. */
function waitUntilIdle(page) {
  return page.evaluate(async () => {
    const { activity } = window;
    for (let idleCount = 0; idleCount < 2;) {
      const { eventCount } = activity;
      await document.fonts.ready;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 20));
      const isIdle = activity.eventCount === eventCount && activity.pendingQueryCount === 0;
      idleCount = isIdle ? idleCount + 1 : 0;
    }
  });
}

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/**
 * Operates the app as a user does. A control is found by its role and the translation of key,
 * which must start its accessible name, inside the topmost dialog if one is open.
 */
function createDriver(page, language) {
  const { t } = createI18n(language);

  async function findControl(role, name) {
    await waitUntilIdle(page);
    const dialog = page.getByRole('dialog').last();
    const scope = (await dialog.count()) > 0 ? dialog : page;
    const pattern = typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}`) : name;
    return scope.getByRole(role, { name: pattern }).first();
  }

  const click = async (role, name) => (await findControl(role, name)).click();
  const press = (key, parameters) => click('button', t(key, parameters));

  async function openTab(routeName) {
    await waitUntilIdle(page);
    while ((await page.getByRole('tablist').count()) === 0) {
      await press('common.back');
      await waitUntilIdle(page);
    }
    await click('tab', t(`common.tabs.${routeName}`));
  }

  return {
    page,
    language,
    t,
    click,
    press,
    openTab,
    select: (key, parameters) => click('radio', t(key, parameters)),
    toggle: (key, parameters) => click('switch', t(key, parameters)),
    check: (key) => click('checkbox', t(key)),
    fill: async (key, text, role = 'textbox') => (await findControl(role, t(key))).fill(text),
    pickDateTime: (value) => pickDateTime(page, value),
    chooseFiles: async (key, files) =>
      chooseFiles(page, await findControl('button', t(key)), files),
    waitForText: (key, parameters) =>
      page.getByText(t(key, parameters)).filter({ visible: true }).first().waitFor(),
    waitUntilIdle: () => waitUntilIdle(page),

    async openSetting(key) {
      await openTab('Settings');
      await press(key);
    },
    async discardChanges() {
      await press('common.back');
      await press('common.leave.discard');
    },
    async dismissToast() {
      await waitUntilIdle(page);
      if ((await page.getByRole('status').count()) === 0) return;
      await page.clock.fastForward(TOAST_DURATION_MILLISECONDS);
    },
    /** @param {object} faults Properties of dev/fakes/databaseFaults.js. */
    async setDatabaseFaults(faults) {
      await waitUntilIdle(page);
      await page.evaluate((values) => {
        Object.assign(window.okapiServices.databaseFaults, values);
      }, faults);
    },
    setLifecycleState: (state) =>
      page.evaluate((nextState) => window.okapiServices.lifecycle.setState(nextState), state),
    async reload() {
      await waitUntilIdle(page);
      await page.reload();
      await page.getByRole('heading').first().waitFor();
    },
  };
}

module.exports = { createDriver };
