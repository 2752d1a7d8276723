import { expect, test } from './support/fixtures';

test('onboarding leads to the empty Home with 0 coins', async ({ app }) => {
  await app.launch();

  await app.tapButton('Get started');
  await app.pickTime(/^Bedtime/, '23:00');
  await app.tapButton('Continue');
  await app.tapButton('Continue without habits');
  await app.tapButton('Turn on reminders');

  await expect(app.getControl('textbox', 'Write one thing')).toBeVisible();
  await expect(app.getControl('img', '0 coins')).toBeVisible();
});
