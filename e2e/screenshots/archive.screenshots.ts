import type { AppDriver } from '../support/AppDriver';
import { defineScreenshot } from '../support/defineScreenshot';
import { expect } from '../support/fixtures';

const LONGEST_NOTE =
  'The form took ten minutes. I had put it off for a month, so I walked by the river after lunch and watched the ducks until it started to rain';

const openArchive = (app: AppDriver) => app.tapTab('Archive');

async function openSegment(app: AppDriver, name: string) {
  await openArchive(app);
  await app.tapTab(name);
}

async function saveLongestReflection(app: AppDriver) {
  await app.tapButton('Reflect on today');
  await app.tapControl('radio', 'Rough');
  for (const checkbox of await app.page.getByRole('checkbox').all()) await checkbox.tap();
  await app.typeText('Note', LONGEST_NOTE);
  await app.tapButton('Save');
  await app.restart();
}

defineScreenshot('archive-empty', { data: 'empty' }, openArchive);
defineScreenshot('archive-habits', { data: 'typical' }, openArchive);
defineScreenshot('archive-tasks', { data: 'full' }, (app) => openSegment(app, 'Tasks'));
defineScreenshot('archive-reflections', { data: 'typical' }, (app) =>
  openSegment(app, 'Reflections'),
);

defineScreenshot('archive-habits-previous-year', { data: 'typical' }, async (app) => {
  await app.page.clock.setSystemTime('2028-01-08T09:00Z');
  await openArchive(app);
  await app.tapButton('Previous year');
});

defineScreenshot('archive-habits-full', { data: 'full' }, async (app) => {
  await openArchive(app);
  // The list is virtualized, so each scroll to its last card mounts further cards.
  await expect(async () => {
    await app
      .getControl('img', /^Practice/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(app.getControl('img', /chapter 26\. Archived/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

defineScreenshot('archive-reflections-full', { data: 'one-day' }, async (app) => {
  await saveLongestReflection(app);
  await openSegment(app, 'Reflections');
});

for (const segment of ['Habits', 'Tasks']) {
  defineScreenshot(`archive-${segment.toLowerCase()}-empty`, { data: 'empty' }, async (app) => {
    await saveLongestReflection(app);
    await openSegment(app, segment);
  });
}

defineScreenshot('archive-reflections-empty', { data: 'no-steps' }, async (app) => {
  await app.tapCheckbox('Write the report');
  await openSegment(app, 'Reflections');
});
