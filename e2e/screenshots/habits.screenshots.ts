import type { AppDriver } from '../support/AppDriver';
import { defineScreenshot } from '../support/defineScreenshot';

const openHabits = (app: AppDriver) => app.tapButton('See all habits');

async function openEditor(app: AppDriver, name = /^Stretch/) {
  await openHabits(app);
  await app.tapButton(name);
}

defineScreenshot('habits', { data: 'typical' }, openHabits);
defineScreenshot('habits-empty', { data: 'empty' }, openHabits);
defineScreenshot('habits-full', { data: 'full' }, openHabits);
defineScreenshot('habit-editor-time', { data: 'typical' }, (app) => openEditor(app, /^Get up/));
defineScreenshot('habit-editor-full', { data: 'full' }, (app) => openEditor(app, /chapter 10/));

defineScreenshot('habit-editor', { data: 'typical' }, async (app) => {
  await openEditor(app);
  await app.dragByTouch(app.getControl('slider', 'Amount'), {
    offsetY: -97,
    deltaX: -97,
    deltaY: 97,
  });
});

defineScreenshot('habit-editor-blank-name', { data: 'empty' }, async (app) => {
  await app.tapButton('Add a small habit');
  await app.tapButton('Save');
});

defineScreenshot('habit-discard', { data: 'typical' }, async (app) => {
  await openEditor(app);
  await app.tapButton('Increase amount');
  await app.tapButton('Close');
});

defineScreenshot('habit-delete', { data: 'typical' }, async (app) => {
  await openEditor(app);
  await app.tapButton('Delete habit');
});

defineScreenshot('habits-archived', { data: 'typical' }, async (app) => {
  await openEditor(app);
  await app.tapButton(/^Archive habit/);
  await app.getControl('button', 'Restore Stretch').scrollIntoViewIfNeeded();
});
