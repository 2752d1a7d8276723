import type { AppDriver } from '../support/AppDriver';
import { defineScreenshot } from '../support/defineScreenshot';

const openSettings = (app: AppDriver) => app.tapTab('Settings');

defineScreenshot('settings', { data: 'typical' }, openSettings);
defineScreenshot('settings-full', { data: 'full' }, openSettings);
defineScreenshot('settings-blocked', { data: 'empty', permission: 'blocked' }, openSettings);

defineScreenshot('settings-time-picker', { data: 'typical' }, async (app) => {
  await openSettings(app);
  await app.tapButton(/^Bedtime/);
});

defineScreenshot('settings-redo-onboarding', { data: 'typical' }, async (app) => {
  await openSettings(app);
  await app.tapButton(/^Redo onboarding/);
});

defineScreenshot('settings-delete-all-data', { data: 'typical' }, async (app) => {
  await openSettings(app);
  await app.tapButton('Delete all data');
  await app.typeText('Type “delete” to confirm', 'delete');
});
