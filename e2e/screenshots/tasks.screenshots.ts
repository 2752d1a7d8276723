import type { AppDriver } from '../support/AppDriver';
import { defineScreenshot } from '../support/defineScreenshot';

const startSplit = (app: AppDriver) => app.tapButton('Split with AI');
const openTaskList = (app: AppDriver) => app.tapButton('Pick another');
const openTaskDetail = (app: AppDriver) => app.tapButton(/^Open /);

async function openTaskActions(app: AppDriver) {
  await openTaskList(app);
  await app.tapButton('More for Call the dentist');
}

async function reviewSplit(app: AppDriver) {
  await startSplit(app);
  await app.getControl('button', 'Accept steps').waitFor();
}

defineScreenshot('split-loading', { data: 'no-steps', splitter: 'hang' }, startSplit);
defineScreenshot('split-review', { data: 'no-steps', splitter: 'succeed' }, reviewSplit);
defineScreenshot('split-review-full', { data: 'no-steps', splitter: 'out-of-range' }, reviewSplit);
defineScreenshot('split-failure', { data: 'no-steps', splitter: 'fail' }, startSplit);

defineScreenshot('task-list', { data: 'typical' }, openTaskList);
defineScreenshot('task-list-full', { data: 'full' }, openTaskList);
defineScreenshot('task-actions', { data: 'typical' }, openTaskActions);
defineScreenshot('task-detail', { data: 'typical' }, openTaskDetail);
defineScreenshot('task-detail-empty', { data: 'no-steps' }, openTaskDetail);
defineScreenshot('task-detail-full', { data: 'full' }, openTaskDetail);
defineScreenshot('step-add', { data: 'no-steps' }, (app) => app.tapButton('Add step'));

defineScreenshot('task-list-empty', { data: 'empty' }, async (app) => {
  await app.typeText('Write one thing', 'Call the dentist');
  await app.tapButton('Save task');
  await openTaskActions(app);
  await app.tapButton('Delete');
  await app.tapButton('Delete it');
});

defineScreenshot('task-rename', { data: 'typical' }, async (app) => {
  await openTaskActions(app);
  await app.tapButton('Edit title');
});

defineScreenshot('task-delete', { data: 'typical' }, async (app) => {
  await openTaskActions(app);
  await app.tapButton('Delete');
});

defineScreenshot('step-swiped', { data: 'typical' }, async (app) => {
  await openTaskDetail(app);
  await app.dragByTouch(app.getControl('button', /^Edit Draft/), { deltaX: -150 });
});

defineScreenshot('step-edit', { data: 'typical' }, async (app) => {
  await openTaskDetail(app);
  await app.tapButton(/^Edit Draft/);
});

defineScreenshot('step-edit-restored', { data: 'typical' }, async (app) => {
  await openTaskDetail(app);
  await app.tapButton(/^Edit Draft/);
  await app.typeText('Step title', 'Draft the intro');
  await app.tapButton('Close');
  await app.tapButton(/^Edit Draft/);
});

defineScreenshot('step-deleted', { data: 'typical' }, async (app) => {
  await openTaskDetail(app);
  await app.tapButton(/^Edit Draft/);
  await app.tapButton('Delete step');
});
