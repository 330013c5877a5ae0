import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { test as e2eTest, expect } from '../e2e/fixtures';

/** The last device and theme stay active between captures. */
const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const THEME_NAMES = ['light', 'dark'] as const;

/** Longer than any animation of the app. */
const SETTLE_DELAY_MS = 400;

const IGNORED_CONSOLE_PREFIXES = [
  // Chromium logs each failed request, which the offline and error states cause on purpose.
  'Failed to load resource',
  // The web build of @gorhom/bottom-sheet logs this for any list inside a sheet.
  'could not find scrollable ref!',
];

/** A browser can scroll a sheet's clipping container to reveal a focused control, which a phone never does. */
function resetSheetContainerScroll() {
  for (const dialog of document.querySelectorAll('[role=dialog]')) {
    for (let element = dialog.parentElement; element; element = element.parentElement) {
      if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  }
}

interface Fixtures {
  /** Saves the page as screenshots/<width>-<theme>/<name>.png, and fails on a serious accessibility violation. */
  captureState(name: string): Promise<void>;
}

export const test = e2eTest.extend<Fixtures>({
  async captureState({ page }, provideFixture) {
    const consoleMessages: string[] = [];
    page.on('console', (message) => {
      const isIgnored = IGNORED_CONSOLE_PREFIXES.some((prefix) => message.text().startsWith(prefix));
      if (['error', 'warning'].includes(message.type()) && !isIgnored) consoleMessages.push(message.text());
    });
    await page.addInitScript(() => {
      localStorage.preferences ??= JSON.stringify({ state: { appearance: 'system' }, version: 0 });
    });
    const devTools = await page.context().newCDPSession(page);

    async function listSeriousViolations() {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`);
    }

    await provideFixture(async (name) => {
      for (const device of DEVICES) {
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
        // An open sheet measures its container on resize, so the insets must apply first.
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.setViewportSize(device.viewport);
        for (const themeName of THEME_NAMES) {
          await page.emulateMedia({ colorScheme: themeName });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.evaluate(resetSheetContainerScroll);
          const directoryName = `${device.viewport.width}-${themeName}`;
          await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${name}.png`) });
          if (device === DEVICES.at(-1))
            expect.soft(await listSeriousViolations(), `${name}, ${themeName}`).toEqual([]);
        }
      }
    });
    expect(consoleMessages).toEqual([]);
  },
});
