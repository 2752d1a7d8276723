import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { scaleFonts } from './support/scaleFonts';

async function addStep(app: AppDriver, title: string) {
  await app.tapButton('Add step');
  await app.typeText('Step title', title);
  await app.tapButton('Add step');
}

test("a saved title becomes today's main task with 0 steps", async ({ app }) => {
  await app.launch({ data: 'empty' });

  await app.typeText('Write one thing', 'Write the report');
  await app.tapButton('Save task');

  await expect(app.getControl('checkbox', 'Write the report')).not.toBeChecked();
  await expect(app.getText('No steps yet. Let’s make it small.')).toBeVisible();
});

test('a double tap on save does not start the split that appears under it', async ({
  app,
  page,
}) => {
  await app.launch({ data: 'empty' });
  await app.typeText('Write one thing', 'Write the report');

  await app.doubleTapButton('Save task');

  await expect(app.getControl('button', 'Split with AI')).toBeFocused();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('checking 3 steps and the task shows a strikethrough and 8 coins', async ({ app }) => {
  const stepTitles = ['Plan', 'Draft', 'Send'];
  await app.launch({ data: 'empty' });
  await app.typeText('Write one thing', 'Write the report');
  await app.tapButton('Save task');
  for (const title of stepTitles) await addStep(app, title);

  for (const title of stepTitles) await app.tapCheckbox(title);
  await app.tapCheckbox('Write the report');

  await expect(app.getText('Write the report')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(app.getControl('img', '8 coins')).toBeVisible();
});

test('accepted and checked steps survive a restart', async ({ app }) => {
  await app.launch({ data: 'no-steps' });
  await app.tapButton('Split with AI');
  await app.tapButton('Accept steps');
  await app.tapCheckbox('Put what you need in front of you');

  await app.restart();

  await expect(app.getText('1 of 4 steps')).toBeVisible();
});

test('at 200% font size, 60-character steps wrap and every control is reachable', async ({
  app,
  page,
}) => {
  await app.launch({ data: 'full' });

  await scaleFonts(page, 2);

  await expect(app.getText(/^Find receipt number 10/)).toHaveCSS('font-size', '32px');
  for (const control of await page.locator('[role=checkbox], [role=button]').all()) {
    await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(control).toBeInViewport({ ratio: 0.99 });
  }
});

test.describe('the split', () => {
  test.beforeEach(({ app }) => app.launch({ data: 'no-steps' }));

  test("adds the server's steps on accept", async ({ app, page }) => {
    await app.tapButton('Split with AI');
    await app.tapButton('Accept steps');

    await expect(app.getText('0 of 4 steps')).toBeVisible();
    await expect(page.getByRole('checkbox')).toContainText([
      /Put what you need in front of you5 min/,
      /Write down three small parts of it5 min/,
      /Do the easiest part, roughly15 min/,
      /Look it over and note what comes next10 min/,
    ]);
  });

  test('sends only the title', async ({ app, page }) => {
    const requestPromise = page.waitForRequest('**/split');

    await app.tapButton('Split with AI');

    expect((await requestPromise).postDataJSON()).toEqual({ title: 'Write the report' });
  });

  test.describe('offline', () => {
    test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

    test('shows the failure message and adds a manual step', async ({ app, context }) => {
      await context.setOffline(true);

      await app.tapButton('Split with AI');
      await expect(app.getText("Couldn't split now, add steps yourself")).toBeVisible();
      await addStep(app, 'Open the laptop');

      await expect(app.getControl('checkbox', 'Open the laptop')).toContainText('10 min');
    });
  });
});

test.describe('the task detail', () => {
  const swipeStep = (app: AppDriver) =>
    app.dragByTouch(app.getControl('button', /^Edit Open the document/), { deltaX: -150 });

  test.beforeEach(async ({ app }) => {
    await app.launch({ data: 'typical' });
    await app.tapButton('Open Write the report');
  });

  test('stores the order after a step is dragged', async ({ app, page }) => {
    await app.dragByTouch(page.getByTestId('drag-handle').first(), { deltaY: 150 });
    await app.tapButton('Back');

    await expect(page.getByRole('checkbox')).toContainText([
      'List the three main points',
      'Draft the first section',
      'Open the document',
      'Read it through once',
    ]);
  });

  test('deletes a swiped step', async ({ app }) => {
    await swipeStep(app);
    await app.getText('Delete').first().tap();

    await expect(app.getText('0 of 3 steps')).toBeVisible();
  });

  test('closes a swiped step when another is swiped', async ({ app }) => {
    await swipeStep(app);

    await app.dragByTouch(app.getControl('button', /^Edit Draft/), { deltaX: -150 });

    await expect(app.getControl('checkbox', 'Open the document')).toBeInViewport();
  });

  test('opens the editor of a swiped step', async ({ app }) => {
    await swipeStep(app);
    await app.getText('Edit').first().tap();

    await expect(app.getControl('textbox', 'Step title')).toHaveValue('Open the document');
  });
});
