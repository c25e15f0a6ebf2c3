import type { Page } from '@playwright/test';
import { TOUCH_TARGET_SIZE } from '../../../src/ui/tokens';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
];

/** React Native Web gives every `Pressable` a tab index, with or without a role. Its focus traps have the role "presentation". */
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[tabindex="0"]:not([role=presentation])',
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
].join();

interface Control {
  role: string;
  label: string;
  text: string;
  width: number;
  height: number;
}

function listControls(page: Page): Promise<Control[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map(element => ({
        role: element.role ?? (element.matches('input, textarea') ? 'textbox' : ''),
        label: element.ariaLabel ?? '',
        text: element.innerText,
        // The offset size ignores the scale of a press or a drag.
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
}

function listViolations({ role, label, text, width, height }: Control): string[] {
  const name = `"${label || text}"`;
  const violations: string[] = [];
  if (!CONTROL_ROLES.includes(role)) violations.push(`${name} has no control role`);
  if (!label.trim()) violations.push(`${name} has no label`);
  if (Math.min(width, height) < TOUCH_TARGET_SIZE) violations.push(`${name} measures ${width} x ${height}`);
  return violations;
}

/** Returns a message for each displayed control that lacks a role, a label or a `TOUCH_TARGET_SIZE` target. */
export async function findControlViolations(page: Page): Promise<string[]> {
  return (await listControls(page)).flatMap(listViolations);
}
