import { expect, test } from './support/fixtures';

test('a reflection with only a mood appears in the archive after a restart', async ({ app }) => {
  await app.launch({ data: 'empty', now: '2027-01-08T22:12' });

  await app.tapButton(/^How was today/);
  await app.tapControl('radio', 'Good');
  await app.tapButton('Save');
  await app.restart();
  await app.tapTab('Archive');

  await expect(app.getControl('button', 'Today, Good')).toBeVisible();
});

for (const { segment, rowName, closeLabel } of [
  { segment: 'Tasks', rowName: /^Done: /, closeLabel: 'Back' },
  { segment: 'Reflections', rowName: /, (Low|Okay|Good|Great)/, closeLabel: 'Save' },
]) {
  test(`the ${segment} segment keeps its scroll position while a row is open`, async ({ app }) => {
    await app.launch({ data: 'typical' });
    await app.tapTab('Archive');
    await app.tapTab(segment);
    const rows = app.getControl('button', rowName);

    await rows.nth(15).tap();
    await app.tapButton(closeLabel);

    await expect(rows.nth(15)).toBeInViewport();
    await expect(rows.first()).not.toBeInViewport();
  });
}

test('scrolling loads every page of 150 reflections', async ({ app }) => {
  await app.launch({ data: 'typical' });
  await app.tapTab('Archive');
  await app.tapTab('Reflections');
  const list = app.getControl('group', 'Past reflections');

  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(app.getControl('heading', 'August 2026')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
