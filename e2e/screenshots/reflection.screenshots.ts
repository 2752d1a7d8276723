import type { AppDriver } from '../support/AppDriver';
import { defineScreenshot } from '../support/defineScreenshot';

const EVENING = { data: 'no-steps', now: '2027-01-08T22:12' };

const openReflection = (app: AppDriver) => app.tapButton(/^How was today/);

async function fillReflection(app: AppDriver) {
  await openReflection(app);
  await app.tapControl('radio', 'Good');
  await app.tapCheckbox('Took the first step');
  await app.tapCheckbox('Slept well');
}

defineScreenshot('reflection-link', { data: 'empty' }, (app) =>
  app.getControl('button', 'Reflect on today').scrollIntoViewIfNeeded(),
);
defineScreenshot('reflection-offer', EVENING, (app) =>
  app.getControl('button', /^How was today/).scrollIntoViewIfNeeded(),
);
defineScreenshot('reflection-after-midnight', { ...EVENING, now: '2027-09-30T00:40' }, (app) =>
  app.tapButton(/^How was Wednesday/),
);
defineScreenshot('reflection-filled', EVENING, fillReflection);

defineScreenshot('reflection-no-mood', EVENING, async (app) => {
  await openReflection(app);
  await app.tapButton('Save');
});

defineScreenshot('reflection-note-too-long', EVENING, async (app) => {
  await fillReflection(app);
  await app.typeText('Note', 'Walked by the river after lunch. '.repeat(5));
  await app.page.getByRole('alert').scrollIntoViewIfNeeded();
});

defineScreenshot('reflection-discard', EVENING, async (app) => {
  await fillReflection(app);
  await app.tapButton('Close');
});

defineScreenshot(
  'reflection-write-failure',
  { ...EVENING, database: 'fail-write' },
  async (app) => {
    await fillReflection(app);
    await app.tapButton('Save');
  },
);

defineScreenshot('reflection-saved', EVENING, async (app) => {
  await fillReflection(app);
  await app.tapButton('Save');
  await app.getControl('button', 'Your day felt good').scrollIntoViewIfNeeded();
});
