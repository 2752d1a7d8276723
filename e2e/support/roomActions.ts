import type { AppDriver } from './AppDriver';

export async function openRoomEditor(app: AppDriver, categoryLabel: string) {
  await app.tapTab('Raise');
  await app.tapButton('Decorate the room');
  await app.tapTab(categoryLabel);
}
