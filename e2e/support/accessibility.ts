import type { Page } from '@playwright/test';
import axe from 'axe-core';

const axeRules = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'select-name',
];

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) =>
      window.axe.run(
        { exclude: ['[aria-hidden="true"]'] },
        { runOnly, resultTypes: ['violations'] },
      ),
    axeRules,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes
      // PickerField's select is a transparent touch target over the drawn field.
      .filter((node) => !(id === 'color-contrast' && node.html.startsWith('<select')))
      .map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
  );
}

/** Runs in the page. */
function findSizeViolations(): string[] {
  const minTargetSize = 48;
  const minSentenceFontSize = 16;
  const minCaptionFontSize = 14;
  const minTabFontSize = 13;
  const controlSelector = `input, textarea, select, ${['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`)}`;
  const violations: string[] = [];

  for (const element of document.querySelectorAll<HTMLElement>('#root *')) {
    if (
      element.closest('[aria-hidden="true"]') ||
      !element.checkVisibility({ opacityProperty: true })
    )
      continue;

    const { offsetWidth: width, offsetHeight: height } = element;
    if (element.matches(controlSelector) && Math.min(width, height) < minTargetSize) {
      violations.push(
        `target is ${width} x ${height}: ${element.ariaLabel ?? element.textContent}`,
      );
    }

    const ownText = [...element.childNodes]
      .flatMap((node) => (node.nodeType === Node.TEXT_NODE ? node.textContent : []))
      .join('')
      .trim();
    const isSentence = /\s.+[.?!।]$/.test(ownText);
    const minFontSize = element.closest('[role="tab"]')
      ? minTabFontSize
      : isSentence
        ? minSentenceFontSize
        : minCaptionFontSize;
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    if (ownText && fontSize < minFontSize) violations.push(`text is ${fontSize} px: ${ownText}`);
  }
  return violations;
}

/** Checks the top screen for labels, 4.5:1 contrast, 48 dp targets and 16 sp body text. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await page.evaluate(findSizeViolations))];
}
