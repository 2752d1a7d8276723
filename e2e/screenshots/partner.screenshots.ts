import type { AppDriver } from '../support/AppDriver';
import { defineScreenshot } from '../support/defineScreenshot';
import { openRoomEditor } from '../support/roomActions';

const openRaise = (app: AppDriver) => app.tapTab(/^Raise/);
const checkFirstStep = (app: AppDriver) => app.tapCheckbox('Open the document');

async function typeName(app: AppDriver, name: string) {
  await openRaise(app);
  await app.tapButton('Receive the egg');
  await app.typeText('Name', name);
}

async function hatchEgg(app: AppDriver) {
  await checkFirstStep(app);
  await openRaise(app);
}

async function tapItem(app: AppDriver, categoryLabel: string, itemName: RegExp) {
  await openRoomEditor(app, categoryLabel);
  await app.tapButton(itemName);
}

defineScreenshot('partner-first-visit', { data: 'empty' }, openRaise);
defineScreenshot('partner-naming', { data: 'empty' }, (app) => typeName(app, ''));
defineScreenshot('partner-name-too-long', { data: 'empty' }, (app) =>
  typeName(app, 'Sir Waddlesby'),
);
defineScreenshot(
  'partner-write-failure',
  { data: 'empty', database: 'fail-write' },
  async (app) => {
    await typeName(app, 'Mochi');
    await app.tapButton('That’s the one');
  },
);

defineScreenshot('partner-egg', { data: 'egg' }, openRaise);
defineScreenshot('partner-egg-cracked', { data: 'hatching' }, async (app) => {
  await openRaise(app);
  await app.tapButton('Say hello to Mochi');
});
defineScreenshot('partner-celebration-baby', { data: 'hatching' }, hatchEgg);
defineScreenshot('partner-celebration-child', { data: 'grown' }, openRaise);
defineScreenshot('partner-celebration-adult', { data: 'grown' }, async (app) => {
  await openRaise(app);
  await app.tapButton('Say hello');
});
defineScreenshot('partner-baby-speaking', { data: 'hatching' }, async (app) => {
  await hatchEgg(app);
  await app.tapButton('Say hello');
  await app.tapButton('Say hello to Mochi');
});
defineScreenshot('partner-child', { data: 'typical' }, openRaise);
defineScreenshot('partner-asleep', { data: 'typical', now: '2027-01-08T23:30' }, openRaise);
defineScreenshot('partner-adult', { data: 'full' }, openRaise);

defineScreenshot('partner-home-egg', { data: 'egg' });
defineScreenshot('partner-home-hatched', { data: 'hatching' }, checkFirstStep);

defineScreenshot('room-empty', { data: 'egg' }, (app) => openRoomEditor(app, 'Curtain'));
defineScreenshot('room-not-enough-coins', { data: 'egg' }, async (app) => {
  await tapItem(app, 'Rug', /^Braided/);
  await app.tapButton(/^Daisy/);
});
defineScreenshot('room-preview', { data: 'typical' }, (app) => tapItem(app, 'Curtain', /^Roses/));
defineScreenshot('room-preview-slots', { data: 'hatching' }, (app) =>
  tapItem(app, 'Furniture', /^Rose tree/),
);
defineScreenshot('room-preview-poster', { data: 'egg' }, (app) =>
  tapItem(app, 'Poster', /^Teacup/),
);
defineScreenshot('room-slots-full', { data: 'full' }, (app) =>
  tapItem(app, 'Furniture', /^Tea table/),
);
defineScreenshot('room-move', { data: 'typical' }, (app) => tapItem(app, 'Poster', /^Teacup/));
defineScreenshot('room-night', { data: 'full', now: '2027-01-08T23:30' }, (app) =>
  tapItem(app, 'Furniture', /^Grandfather clock/),
);
defineScreenshot(
  'room-write-failure',
  { data: 'hatching', database: 'fail-write' },
  async (app) => {
    await tapItem(app, 'Rug', /^Daisy/);
    await app.tapButton('Buy for 20 coins');
  },
);
