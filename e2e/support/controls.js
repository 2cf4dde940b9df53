export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Screens below the visible one stay in the document, so a text can occur more than once. */
export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).last();

export function confirmDialog(page, buttonName) {
  return getButton(page.getByRole('alertdialog'), buttonName).click();
}

/** Sets a date or time field, whose accessible name is `fieldName`, through the fake picker. */
export async function pickValue(page, fieldName, value) {
  await getButton(page, fieldName).click();
  await page.getByTestId('date-picker').fill(value);
  await page.getByTestId('date-picker-confirm').click();
}

/** Chooses a photo in the open photo source sheet. */
export async function choosePhoto(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles('assets/icon.png');
}
