/** Each function creates a step, which is called with `{page, t}` once the screen has loaded. */

export function press(translationKey, role = 'button') {
  return ({ page, t }) =>
    page
      .getByRole(role, { name: t(translationKey) })
      .last()
      .click();
}

export function pressText(text) {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().click();
}

export function pressFirst(role, name) {
  return ({ page }) => page.getByRole(role, { name }).first().click();
}

export function typeText(text) {
  return ({ page }) => page.locator('input:visible').last().fill(text);
}

const next = press('common:continue');
const SETUP_STEPS = [
  [typeText('tesisat'), pressFirst('checkbox'), next],
  [next, press('location:useMyLocation')],
  [next],
  [next],
];
const WIZARD_STEPS = [[next], [press('wizard:schedule.presets.week', 'radio'), next], [next]];

/** Advances the provider setup to `stepNumber`, which counts from 1. */
export function advanceSetup(stepNumber) {
  return SETUP_STEPS.slice(0, stepNumber - 1).flat();
}

/** Advances a reposted request, which opens at the third step, to `stepNumber`. */
export function advanceWizard(stepNumber) {
  return WIZARD_STEPS.slice(0, stepNumber - 3).flat();
}
