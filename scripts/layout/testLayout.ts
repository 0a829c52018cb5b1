// Usage: npm run test:layout [-- --screenshots <directory>] [--language de] [--device phone] [--flow quiz] [--skip-export]
// --language, --device and --flow can be repeated, and each narrows the run.
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { LANGUAGES, type Language } from '../../store/i18n/languages';
import { DEVICES, type DeviceName } from '../preview/devices';
import { openApp } from '../preview/openApp';
import { exportPreview, startPreview } from '../preview/startPreview';
import { findFaults } from './findFaults';
import { FLOWS } from './flows';
import { measurePage, type PageMeasurements } from './measurePage';

/** Long enough for a screen's entrance animations to end. */
const SETTLE_MS = 750;
/** In a browser, expo-audio leaves this rejection unhandled when a clip is stopped before it has loaded. */
const STOPPED_CLIP_MESSAGE = 'The play() request was interrupted';
/** German has the longest words and Arabic is mirrored. */
const WIDE_LANGUAGES: readonly Language[] = ['de', 'ar'];
const PORTRAIT_PHONES: readonly DeviceName[] = ['phone', 'smallPhone'];

const { values: options } = parseArgs({
  options: {
    screenshots: { type: 'string' },
    language: { type: 'string', multiple: true },
    device: { type: 'string', multiple: true },
    flow: { type: 'string', multiple: true },
    'skip-export': { type: 'boolean' },
  },
});

if (!options['skip-export']) exportPreview();
const preview = await startPreview();
const counts = { passed: 0, failed: 0 };

function reportResult(name: string, faults: readonly string[]): void {
  counts[faults.length > 0 ? 'failed' : 'passed']++;
  for (const fault of new Set(faults)) console.error(`${name}: ${fault}`);
}

async function runFlow(flowName: string, language: Language, deviceName: DeviceName): Promise<void> {
  const device = DEVICES[deviceName];
  const app = await openApp(preview, language, device, options.screenshots ? 2 : 1);
  const { page, strings } = app;
  const errors: string[] = [];
  let allowsErrors = false;
  page.on('console', (message) => message.type() === 'error' && errors.push(`console error: ${message.text()}`));
  page.on(
    'pageerror',
    ({ message }) => !message.startsWith(STOPPED_CLIP_MESSAGE) && errors.push(`uncaught error: ${message}`),
  );

  async function capture(state: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    // tsx wraps named functions in a `__name` call, which the page does not define.
    const measurements = await page.evaluate<PageMeasurements>(
      `{ const __name = (value) => value; (${measurePage})() }`,
    );
    if (options.screenshots)
      await page.screenshot({ path: join(options.screenshots, `${language}-${deviceName}`, `${state}.png`) });
    const faults = findFaults(measurements, {
      device,
      isParentScreen: state.startsWith('parent-'),
      isRtl: language === 'ar',
      startControlLabels: [strings.common.home, strings.common.back, strings.common.cancel, strings.parent.title],
      allowsOverlap: state === 'rest-warning',
    });
    reportResult(`${language} ${deviceName} ${state}`, [...faults, ...(allowsErrors ? [] : errors.splice(0))]);
  }

  async function scrollTo(fraction: number): Promise<void> {
    await page.waitForTimeout(SETTLE_MS / 2);
    await page.evaluate((scrollFraction) => {
      for (const element of document.querySelectorAll('div')) {
        if (getComputedStyle(element).overflowY === 'auto')
          element.scrollTop = scrollFraction * (element.scrollHeight - element.clientHeight);
      }
    }, fraction);
  }

  try {
    await FLOWS[flowName]({ ...app, language, capture, scrollTo, allowErrors: () => (allowsErrors = true) });
  } catch (error) {
    reportResult(`${language} ${deviceName} flow ${flowName}`, [String(error), ...errors]);
  }
  await page.context().close();
}

// A flow spends much of its time waiting, so even two cores keep up with three.
const limit = pLimit(Math.max(3, availableParallelism()));
const runs = LANGUAGES.filter((language) => options.language?.includes(language) ?? true).flatMap((language) =>
  (Object.keys(DEVICES) as DeviceName[])
    .filter(
      (device) =>
        options.device?.includes(device) ?? (PORTRAIT_PHONES.includes(device) || WIDE_LANGUAGES.includes(language)),
    )
    .flatMap((device) =>
      Object.keys(FLOWS)
        .filter((flow) => options.flow?.includes(flow) ?? true)
        .map((flow) => limit(runFlow, flow, language, device)),
    ),
);
await Promise.all(runs);
await preview.stop();

console.log(`${counts.passed} passed, ${counts.failed} failed`);
process.exitCode = counts.failed > 0 || counts.passed === 0 ? 1 : 0;
