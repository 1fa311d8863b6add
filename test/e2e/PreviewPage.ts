import type {Locator, Page} from '@playwright/test';
import {expect, test as baseTest} from '@playwright/test';

import type {Frame, Point} from '@/models/Geometry';
import type {LocationFix} from '@/models/Location';
import type {PermissionGrants} from '@/models/Permission';

import {DEMO_DRIVE_URL} from '../../dev/tile-server/environment';
import type {StoredRecords} from '../builders';
import {createFix} from '../builders';
import {createGrants} from '../fakes/FakePermissions';

export interface PreviewState extends StoredRecords {
  grants?: Partial<PermissionGrants>;
  isServiceRunning?: boolean;
  licenseProvider?: {isOffline?: boolean; isKeyRevoked?: boolean};
  /** Replaces the demo drive with one repeated fix. */
  fix?: Partial<LocationFix>;
}

export class PreviewPage {
  readonly activity: Locator;
  readonly overlay: Locator;
  readonly sheet: Locator;
  readonly panel: Locator;

  constructor(readonly page: Page) {
    this.activity = page.getByTestId('activity');
    this.overlay = page.getByTestId('overlay');
    this.sheet = page.getByTestId('bottom-sheet');
    this.panel = page.locator('aside');
  }

  /** Opens the preview after Setup, by default with the overlay running. */
  async openApp({
    grants,
    isServiceRunning = true,
    licenseProvider,
    fix,
    ...records
  }: PreviewState = {}): Promise<void> {
    const snapshot = JSON.stringify({
      records: Object.entries({
        setupState: {isCompleted: true},
        ...records,
      }).map(([key, record]) => [key, JSON.stringify(record)]),
      grants: {...createGrants(true), ...grants},
      isServiceRunning,
      licenseProvider,
    });
    await this.page.addInitScript(json => {
      sessionStorage.previewSnapshot ??= json;
    }, snapshot);
    if (fix) {
      await this.page.route(DEMO_DRIVE_URL, route =>
        route.fulfill({json: [createFix(fix)]}),
      );
    }
    await this.page.goto('/');
  }

  async pressButton(
    name: string,
    container: Locator = this.activity,
  ): Promise<void> {
    await container.getByRole('button', {name, exact: true}).click();
  }

  async answerPrompt(name: string): Promise<void> {
    await this.pressButton(name, this.page.getByTestId('system-prompt'));
  }

  /** Also works in a phone-sized viewport, where the panel is hidden. */
  async togglePanelCheckbox(label: string): Promise<void> {
    await this.panel.getByLabel(label).dispatchEvent('click');
  }

  async selectNetworkFault(fault: string): Promise<void> {
    await this.panel
      .getByLabel('Network fault')
      .selectOption(fault, {force: true});
  }

  async waitForTiles(): Promise<void> {
    await expect(this.overlay.getByTestId('map-view')).toHaveAttribute(
      'data-tiles-rendered',
      'true',
    );
  }

  /** In page coordinates. */
  async getOverlayFrame(): Promise<Frame> {
    const frame = await this.overlay.boundingBox();
    if (frame === null) {
      throw new Error('The overlay is not visible.');
    }
    return frame;
  }

  async getOverlayCenter(): Promise<Point> {
    const {x, y, width, height} = await this.getOverlayFrame();
    return {x: x + width / 2, y: y + height / 2};
  }

  async openMenu(): Promise<void> {
    await this.overlay.hover();
    await this.page.mouse.down();
    await expect(this.overlay.getByTestId('overlay-menu')).toBeVisible();
    await this.page.mouse.up();
  }
}

export const test = baseTest.extend<{preview: PreviewPage}>({
  preview: async ({page}, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await runTest(new PreviewPage(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
