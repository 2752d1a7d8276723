import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch({ data: 'typical' });
  await app.tapTab('Settings');
});

test.describe('redo onboarding', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButton(/^Redo onboarding/);
    await app.tapButton('Start again');
    await app.tapButton('Continue');
    await app.tapButton('Continue without habits');
    await app.tapButton('Keep reminders');
  });

  test('archives the old habits', async ({ app }) => {
    await app.tapButton('See all habits');

    await expect(app.getControl('button', /^Restore/)).toHaveCount(4);
  });

  test('keeps the tasks, reflections and partner', async ({ app }) => {
    await expect(app.getControl('checkbox', 'Write the report')).toBeVisible();

    await app.tapTab('Archive');
    await app.tapTab('Reflections');
    await expect(app.getText(/^The form took ten minutes/).first()).toBeVisible();

    await app.tapTab('Raise');
    await expect(app.getControl('heading', 'Mochi')).toBeVisible();
  });
});

test('delete all data shows onboarding and leaves no reminder pending', async ({ app }) => {
  await expect.poll(() => app.countPendingReminders()).toBe(62);

  await app.tapButton('Delete all data');
  await app.typeText('Type “delete” to confirm', 'delete');
  await app.tapButton('Delete all data');

  await expect(app.getControl('button', 'Get started')).toBeVisible();
  await expect.poll(() => app.countPendingReminders()).toBe(0);
});
