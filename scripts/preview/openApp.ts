import { readFileSync } from 'node:fs';
import type { Locator, Page } from 'playwright-core';
import { createSeededRandom } from '../../dev/seededRandom';
import type { InterfaceStrings, LanguagePack } from '../../store/i18n/languageLoaders';
import type { Language } from '../../store/i18n/languages';
import { TAP_GUARD_MS } from '../../store/input/createInput';
import { getTableKey } from '../../store/storage/createDatabase';
import type { DeviceProfile } from './devices';
import type { Preview } from './startPreview';

/** Stored data by table name. */
export type Tables = Record<string, unknown> & { settings?: object };

export interface AppDriver {
  page: Page;
  strings: InterfaceStrings;
  speciesText: LanguagePack['speciesText'];
  /** Launches the app at `path`, with only `tables` in storage. */
  launch(path: string, tables?: Tables): Promise<void>;
  findControl(label: string): Locator;
  /** Waits out the tap guard, then taps a control or the one with this accessibility label. */
  tap(target: string | Locator): Promise<void>;
  /** Presses buttons in the developer controls, which stay hidden otherwise. */
  pressDeveloperControls(...labels: string[]): Promise<void>;
  /** The digits that answer the gate on screen. */
  solveGateEquation(): Promise<string>;
  answerGate(): Promise<void>;
}

/** Takes the developer bar out of the layout, so that the app fills the viewport as it does in a release. */
const HIDE_DEVELOPER_BAR = '[data-testid="developer-bar"] { display: none !important; }';

export async function openApp(
  preview: Preview,
  language: Language,
  device: DeviceProfile,
  deviceScaleFactor = 1,
): Promise<AppDriver> {
  const page = await preview.browser.newPage({ viewport: device, deviceScaleFactor, hasTouch: true });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  // The same quiz questions on every run.
  await page.addInitScript(`Math.random = (${createSeededRandom})(1)`);
  const strings: InterfaceStrings = JSON.parse(readFileSync(`assets/locales/${language}.json`, 'utf8'));

  function findControl(label: string): Locator {
    return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  async function tap(target: string | Locator): Promise<void> {
    const control = typeof target === 'string' ? findControl(target) : target;
    await control.waitFor();
    await page.waitForTimeout(TAP_GUARD_MS + 100);
    await control.tap();
  }

  async function solveGateEquation(): Promise<string> {
    const equation = await page.getByTestId('gate-equation').getAttribute('aria-label');
    const [left, right] = (equation?.match(/\d/g) ?? []).map(Number);
    return String(left * right);
  }

  return {
    page,
    solveGateEquation,
    strings,
    speciesText: JSON.parse(readFileSync(`assets/content/${language}.json`, 'utf8')),
    findControl,
    tap,
    async launch(path, tables = {}) {
      const entries = Object.entries({ ...tables, settings: { ...tables.settings, language } });
      const items = entries.map(([name, data]) => [getTableKey(name), JSON.stringify({ version: 1, data })]);
      // A page of the same origin in which the app is not running, so that it cannot overwrite the tables.
      await page.goto(`${preview.origin}/metadata.json`);
      await page.evaluate((storedItems) => {
        localStorage.clear();
        for (const [key, value] of storedItems) localStorage.setItem(key, value);
      }, items);
      await page.goto(preview.origin + path);
      await page.addStyleTag({ content: HIDE_DEVELOPER_BAR });
      await page.locator('[role="button"][aria-label]').filter({ visible: true }).first().waitFor();
    },
    async pressDeveloperControls(...labels) {
      for (const label of ['Developer controls', ...labels, 'Developer controls']) {
        await page.getByTestId('developer-bar').getByText(label, { exact: true }).dispatchEvent('click');
      }
    },
    async answerGate() {
      for (const digit of await solveGateEquation()) await tap(digit);
      await tap(strings.gate.confirm);
    },
  };
}
