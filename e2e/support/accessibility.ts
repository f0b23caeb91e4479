import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { TAP_TARGET_SIZE } from '../../src/theme/layout';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=link], [role=menuitem], [role=checkbox], [role=radio], [role=switch]';

/** Links inside a sentence are exempt, as in WCAG. */
function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls
        .filter(
          control =>
            control.offsetParent !== null &&
            getComputedStyle(control).display !== 'inline' &&
            !control.closest('[aria-hidden=true]'),
        )
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
        )
        .map(
          control =>
            `${control.ariaLabel ?? control.textContent} is ${control.offsetWidth} x ${control.offsetHeight}`,
        ),
    TAP_TARGET_SIZE,
  );
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

/** Chromium logs a request that fails, which the error and offline states cause on purpose. */
async function listConsoleProblems(page: Page) {
  const messages = await page.consoleMessages();
  return messages
    .filter(message => ['error', 'warning'].includes(message.type()))
    .map(message => message.text())
    .filter(
      text => !/^Failed to load resource|^WebSocket connection/.test(text),
    );
}

export async function auditScreen(page: Page, name: string) {
  const problems = [
    ...(await listSmallTargets(page)),
    ...(await listSeriousViolations(page)),
    ...new Set(await listConsoleProblems(page)),
  ];
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}
