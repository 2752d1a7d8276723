import { expect, test } from './support/fixtures';
import { openRoomEditor } from './support/roomActions';

test('a 13-character name is rejected, and a 5-character name creates an egg', async ({ app }) => {
  await app.launch({ data: 'empty' });
  await app.tapTab('Raise');
  await app.tapButton('Receive the egg');

  await app.typeText('Name', 'Sir Waddlesby');
  await app.tapButton('That’s the one');
  await expect(app.getText('Names can be up to 12 characters.')).toBeVisible();

  await app.typeText('Name', 'Mochi');
  await app.tapButton('That’s the one');
  await expect(app.getControl('heading', 'Mochi')).toBeVisible();
  await expect(app.getControl('img', 'Egg, current stage')).toBeVisible();
});

test('with 0 coins the free rug is placed and a priced rug is refused', async ({ app }) => {
  await app.launch({ data: 'empty' });
  await app.tapTab('Raise');
  await app.tapButton('Receive the egg');
  await app.typeText('Name', 'Mochi');
  await app.page.keyboard.press('Enter');
  await openRoomEditor(app, 'Rug');

  await app.tapButton('Braided, Free');
  await app.tapButton('Daisy, 20 coins');

  await expect(app.getControl('img', 'Room: Braided rug')).toBeVisible();
  await expect(app.getText('Not enough coins yet')).toBeVisible();
});

test('a bought and moved item survives a restart', async ({ app }) => {
  await app.launch({ data: 'hatching' });
  await openRoomEditor(app, 'Furniture');
  await app.tapButton('Rose tree, 15 coins');
  await app.tapButton('Buy for 15 coins');
  await app.tapButton('Rose tree, Placed');
  await app.tapControl('radio', 'Front right, empty');

  await app.restart();
  await openRoomEditor(app, 'Furniture');
  await app.tapButton('Rose tree, Placed');

  await expect(app.getControl('radio', 'Front right, Rose tree')).toBeChecked();
  await expect(app.getControl('img', '14 coins')).toBeVisible();
});

test('a celebrated stage survives an undo and a restart', async ({ app }) => {
  await app.launch({ data: 'hatching' });
  await app.tapCheckbox('Open the document');
  await app.tapButton('Visit');
  await app.tapButton('Say hello');
  await app.tapTab('Home');
  await app.tapCheckbox('Open the document');

  await app.restart();
  await app.tapButton('Visit Mochi');

  await expect(app.getControl('img', 'Baby, current stage')).toBeVisible();
  await expect(app.getText('29 / 150')).toBeVisible();
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
] as const) {
  test(`Raise runs ${expectedCount} of 2 idle animations with reducedMotion "${reducedMotion}"`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.launch({ data: 'egg' });

    await app.tapButton('Visit Mochi');
    await app.getControl('heading', 'Mochi').waitFor();

    await expect
      .poll(() => page.evaluate(() => document.getAnimations().length))
      .toBe(expectedCount);
  });
}
