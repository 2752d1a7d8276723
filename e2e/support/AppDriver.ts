import { expect, type Locator, type Page } from '@playwright/test';

import { SERVER_PORT } from './ports';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** `now` is the time at launch as `YYYY-MM-DDTHH:mm`. The rest are the preview's URL parameters. */
export type LaunchOptions = { now?: string } & Record<string, string>;

const TOUCH_MOVE_COUNT = 12;
/** Keeps two taps at one position from counting as a double tap. */
const TAP_INTERVAL_MS = 360;

/** Operates the preview as a user would: by touch, and by each control's role and name. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launch({ now = '2027-01-08T09:00', ...params }: LaunchOptions = {}) {
    await this.page.clock.setSystemTime(`${now}Z`);
    const api = `http://127.0.0.1:${SERVER_PORT}`;
    await this.page.goto(`/?${new URLSearchParams({ api, ...params })}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Relaunches the app on its stored data, at the time `now` if given. */
  async restart(now?: string) {
    await expect(this.page.locator('body')).toHaveAttribute('data-storage', 'saved');
    if (now) await this.page.clock.setSystemTime(`${now}Z`);
    await this.page.reload();
  }

  countPendingReminders() {
    return this.page.evaluate(() => window.fakeNotifier.pendingReminders.size);
  }

  getControl(role: Role, name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tapControl(role: Role, name: Name) {
    await this.page.waitForTimeout(TAP_INTERVAL_MS);
    await this.getControl(role, name).tap();
  }

  async tapButton(name: Name) {
    await this.tapControl('button', name);
  }

  /** The events carry timestamps 150 ms apart, however slowly the machine delivers them. */
  async doubleTapButton(name: Name) {
    const box = await this.getControl('button', name).boundingBox();
    const position = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const session = await this.page.context().newCDPSession(this.page);
    const startSeconds = Date.now() / 1000;
    for (const timestamp of [startSeconds, startSeconds + 0.15]) {
      for (const type of ['mousePressed', 'mouseReleased']) {
        await session.send('Input.dispatchMouseEvent', {
          ...position,
          type,
          timestamp,
          button: 'left',
          clickCount: 1,
        });
      }
    }
  }

  async tapCheckbox(name: Name) {
    await this.tapControl('checkbox', name);
    // The write follows the frame that shows the check.
    await this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
    );
  }

  async tapTab(name: Name) {
    await this.tapControl('tab', name);
  }

  async typeText(label: string, text: string) {
    await this.getControl('textbox', label).fill(text);
  }

  async pickTime(buttonName: Name, time: string) {
    await this.tapButton(buttonName);
    await this.page.locator('input[type=time]').fill(time);
    await this.tapButton('Done');
  }

  /** Drags one finger from `offsetY` below the center of `target`. A mouse would also press it. */
  async dragByTouch(target: Locator, { offsetY = 0, deltaX = 0, deltaY = 0 }) {
    // A sortable list ignores touches until it has measured its rows.
    await this.page.waitForTimeout(1000);
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    for (let index = 0; index <= TOUCH_MOVE_COUNT; index++) {
      const x = box.x + box.width / 2 + (deltaX * index) / TOUCH_MOVE_COUNT;
      const y = box.y + box.height / 2 + offsetY + (deltaY * index) / TOUCH_MOVE_COUNT;
      const type = index === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
      await this.page.waitForTimeout(30);
    }
    // A release in motion starts a fling, and Chromium spends the next tap on stopping it.
    await this.page.waitForTimeout(200);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
