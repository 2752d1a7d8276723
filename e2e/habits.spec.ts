import { expect, test } from './support/fixtures';

test.describe('a habit logged on January 5', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ data: 'empty', now: '2027-01-05T09:00' });
    await app.tapButton('Add a small habit');
    await app.typeText('Habit name', 'Walk');
    await app.tapButton('Save');
    await app.tapCheckbox(/^Walk/);
  });

  test('has current streak 2 and total 2 on January 8 after a log on January 7', async ({
    app,
  }) => {
    await app.restart('2027-01-07T09:00');
    await app.tapCheckbox(/^Walk/);

    await app.restart('2027-01-08T09:00');
    await app.tapButton('See all habits');

    await expect(app.getControl('group', 'Current streak 2')).toBeVisible();
    await expect(app.getControl('group', 'Total days 2')).toBeVisible();
  });

  test('has current streak 0 and best streak 1 on January 8', async ({ app }) => {
    await app.restart('2027-01-08T09:00');
    await app.tapButton('See all habits');

    await expect(app.getControl('group', 'Current streak 0')).toBeVisible();
    await expect(app.getControl('group', 'Best streak 1')).toBeVisible();
  });
});

test('the dial follows a finger', async ({ app }) => {
  await app.launch({ data: 'empty' });
  await app.tapButton('Add a small habit');
  const dial = app.getControl('slider', 'Amount');

  await app.dragByTouch(dial, { offsetY: -97, deltaX: -97, deltaY: 97 });

  await expect(dial).toHaveAttribute('aria-valuetext', '21 minutes');
});
