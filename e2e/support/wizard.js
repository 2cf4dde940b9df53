import { getButton } from './controls';
import { REQUEST_DESCRIPTION } from './requests';

export async function answerQuestions(page) {
  await page.getByRole('radio', { name: 'Bathroom' }).click();
  await page.getByRole('radio', { name: 'Not sure' }).last().click();
  await getButton(page, 'Continue').click();
}

export async function enterDescription(page, description) {
  await page.getByLabel('Describe the job').fill(description);
  await getButton(page, 'Continue').click();
}

export async function advanceToReview(page) {
  await answerQuestions(page);
  await enterDescription(page, REQUEST_DESCRIPTION);
  await page.getByRole('radio', { name: 'Within a week' }).click();
  await getButton(page, 'Continue').click();
  await page.getByLabel('Do you have a budget?').fill('1,500');
  await getButton(page, 'Continue').click();
}
