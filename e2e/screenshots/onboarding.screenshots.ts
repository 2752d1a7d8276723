import type { AppDriver } from '../support/AppDriver';
import { defineScreenshot } from '../support/defineScreenshot';

async function selectStarterHabits(app: AppDriver) {
  await app.tapButton('Get started');
  await app.tapButton('Continue');
  for (const name of ['Drink water', 'Stretch', 'Get up']) await app.tapCheckbox(name);
}

async function openRemindersPage(app: AppDriver) {
  await selectStarterHabits(app);
  await app.tapButton('Continue with 3 habits');
}

defineScreenshot('onboarding-welcome', {});
defineScreenshot('onboarding-daily-schedule', {}, (app) => app.tapButton('Get started'));
defineScreenshot('onboarding-habits', {}, selectStarterHabits);
defineScreenshot('onboarding-reminders', {}, openRemindersPage);

defineScreenshot('onboarding-amount', {}, async (app) => {
  await selectStarterHabits(app);
  await app.tapButton('Read, 5 min');
});

defineScreenshot('onboarding-denied', { permission: 'denied' }, async (app) => {
  await openRemindersPage(app);
  await app.tapButton('Turn on reminders');
});
