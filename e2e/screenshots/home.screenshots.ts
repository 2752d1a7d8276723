import type { AppDriver } from '../support/AppDriver';
import { defineScreenshot } from '../support/defineScreenshot';
import { test } from '../support/fixtures';

async function checkRemainingSteps(app: AppDriver) {
  await app.tapCheckbox('List the three main points');
  await app.tapCheckbox('Draft the first section');
  await app.tapCheckbox('Read it through once');
}

defineScreenshot('home-first-day', { data: 'empty' });
defineScreenshot('home-no-task', { data: 'no-task' });
defineScreenshot('home-unfinished', { data: 'unfinished' });
defineScreenshot('home-no-steps', { data: 'no-steps' });
defineScreenshot('home-in-progress', { data: 'typical', now: '2027-01-08T13:15' });
defineScreenshot('home-night', { data: 'typical', now: '2027-01-08T23:12' });
defineScreenshot(
  'home-all-steps-done',
  { data: 'typical', now: '2027-01-08T16:00' },
  checkRemainingSteps,
);
defineScreenshot('home-full', { data: 'full' });
defineScreenshot('home-full-scrolled', { data: 'full' }, (app) =>
  app
    .getControl('button', 'Add step')
    .evaluate((element) => element.scrollIntoView({ block: 'center' })),
);

defineScreenshot('home-done', { data: 'typical', now: '2027-01-08T18:40' }, async (app) => {
  await checkRemainingSteps(app);
  await app.tapCheckbox('Write the report');
});

defineScreenshot('home-title-too-long', { data: 'empty' }, (app) =>
  app.typeText('Write one thing', 'Write the report and '.repeat(4)),
);

defineScreenshot('home-write-failure', { data: 'empty', database: 'fail-write' }, async (app) => {
  await app.typeText('Write one thing', 'Write the report');
  await app.tapButton('Save task');
});

test.describe(() => {
  test.use({ expectedConsoleError: /fail-open/ });
  defineScreenshot('startup-failure', { database: 'fail-open' });
});
