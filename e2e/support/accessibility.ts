import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Frame, type Page } from '@playwright/test';
import { TAP_TARGET_SIZE } from '../../src/theme/layout';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=link], [role=menuitem], [role=checkbox], [role=radio], [role=switch]';

/** Links inside a sentence are exempt, as in WCAG. */
function listSmallTargets(frame: Frame) {
  return frame.locator(CONTROL_SELECTOR).evaluateAll(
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

/** The caret scrolls a region inside the editor, where a `tabindex` would take the focus on every tap. */
async function omitEditableNodes(page: Page, nodes) {
  const editableFlags = await Promise.all(
    nodes.map(
      ({ target: [frameSelector, selector] }) =>
        selector !== undefined &&
        page
          .frameLocator(frameSelector)
          .locator(selector)
          .evaluate(element => element.isContentEditable),
    ),
  );
  return nodes.filter((_node, index) => !editableFlags[index]);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The legacy mode is faster, but cannot enter the editor's sandboxed frame.
    .setLegacyMode(page.frames().length === 1)
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = await Promise.all(
    violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(async ({ id, nodes }) => ({
        id,
        nodes:
          id === 'scrollable-region-focusable'
            ? await omitEditableNodes(page, nodes)
            : nodes,
      })),
  );
  return seriousViolations
    .filter(({ nodes }) => nodes.length > 0)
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

/** Text that extends past a box around it, up to the nearest box that scrolls or is offset on purpose. */
function listOverflowingText(page: Page) {
  return page.locator('[dir=auto]:visible').evaluateAll(elements => {
    const TOLERANCE = 2;
    function isOverflowing(text: Element) {
      const { top, right, bottom, left } = text.getBoundingClientRect();
      for (let child = text; child.parentElement; child = child.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(child.parentElement);
        const { position, margin } = getComputedStyle(child);
        if (
          position === 'absolute' ||
          margin.includes('-') ||
          /auto|scroll/.test(overflowX + overflowY)
        ) {
          return false;
        }
        const box = child.parentElement.getBoundingClientRect();
        const overflow = Math.max(
          box.top - top,
          box.left - left,
          bottom - box.bottom,
          right - box.right,
        );
        if (box.height > 0 && overflow > TOLERANCE) {
          return true;
        }
      }
      return false;
    }
    return elements
      .filter(text => !text.closest('[aria-hidden=true], [inert]'))
      .filter(isOverflowing)
      .map(text => (text.ariaLabel ?? text.textContent).slice(0, 60));
  });
}

export async function auditLargeText(page: Page, name: string) {
  expect
    .soft(await listOverflowingText(page), `overflowing large text in ${name}`)
    .toEqual([]);
}

export async function auditScreen(page: Page, name: string) {
  const problems = [
    ...(await Promise.all(page.frames().map(listSmallTargets))).flat(),
    ...(await listSeriousViolations(page)),
    ...new Set(await listConsoleProblems(page)),
  ];
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}
