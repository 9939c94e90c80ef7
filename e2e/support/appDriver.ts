import { expect, type Locator, type Page } from '@playwright/test';
import { delay, escapeRegExp } from 'es-toolkit';

import { buildInitialStorage, type LaunchOptions } from './initialStorage';
import { Network } from './network';
import type { MemberOptions, ServerApi } from './serverApi';

const SWIPE_DISTANCE = 200;
const SWIPE_STEP_COUNT = 8;
const SWIPE_END_DELAY_MS = 150;

/** The app on one device. Its locators skip the screens that stay mounted behind the current one. */
export class AppDriver {
  readonly network: Network;
  readonly sheet: Locator;
  readonly toast: Locator;
  readonly alert: Locator;
  readonly paywall: Locator;
  readonly offlineBanner: Locator;
  readonly loadingPlaceholder: Locator;

  constructor(
    readonly page: Page,
    private readonly api: ServerApi,
  ) {
    this.network = new Network(page.context(), api.url);
    this.sheet = page.getByRole('dialog');
    this.toast = page.getByRole('status');
    this.alert = page.getByRole('alert');
    this.paywall = this.getHeading('Follow everything you love');
    this.offlineBanner = this.getText('Offline, showing saved data');
    this.loadingPlaceholder = page.getByRole('progressbar', { name: 'Loading' });
  }

  /** Starts a new installation at `path`. A later `page.goto` or `page.reload` is a restart. */
  async launch(path = '/', options: LaunchOptions = {}) {
    const previewOptions = { ...options.previewOptions, serverUrl: this.api.url };
    await this.page.addInitScript(
      (storage) => {
        if (location.protocol === 'http:' && localStorage.length === 0) {
          Object.assign(localStorage, storage);
        }
      },
      buildInitialStorage({ ...options, previewOptions }),
    );
    await this.page.goto(path);
  }

  /** Launches signed in to a new account, and resolves to it after the first sync. */
  async launchAsMember(path: string, options: MemberOptions & LaunchOptions = {}) {
    const member = await this.api.createMember(options);
    await this.launch(path, { ...options, member });
    await this.waitUntilStored('follows', '"cursor"');
    return member;
  }

  async waitUntilStored(sliceName: string, text: string) {
    await expect
      .poll(() => this.page.evaluate((key) => localStorage[key] ?? '', `dueout/${sliceName}/0`))
      .toContain(text);
  }

  getButton(name: string | RegExp, parent: Page | Locator = this.page) {
    return parent.getByRole('button', { name, exact: true });
  }

  /** A row or card whose text starts with `prefix`. */
  getRow(prefix: string, parent?: Locator) {
    return this.getButton(new RegExp(`^${escapeRegExp(prefix)}( |$)`), parent);
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** A tab of the tab bar, a chip or a segment. */
  getTab(name: string | RegExp) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  getSwitch(name: string) {
    return this.page.getByRole('switch', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** One of the cards of the Import screen. */
  getCard(name: string) {
    return this.page.getByRole('group', { name });
  }

  getText(text: string | RegExp) {
    const accessibleElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(accessibleElements).visible();
  }

  /** The title at the top of Detail. */
  getDetailTitle(title: string) {
    return this.getButton(title).getByTestId('fitted-text');
  }

  async tapButton(name: string | RegExp, parent?: Locator) {
    await this.getButton(name, parent).tap();
  }

  async tapRow(prefix: string, parent?: Locator) {
    await this.getRow(prefix, parent).tap();
  }

  async selectTab(name: string | RegExp) {
    await this.getTab(name).tap();
  }

  async submitField(name: string, text: string) {
    await this.getField(name).fill(text);
    await this.getField(name).press('Enter');
  }

  async enterSearchText(text: string) {
    await this.page.getByRole('searchbox').fill(text);
  }

  /** Taps the follow toggle of the first result. The Search tab must be open. */
  async followFromSearch(title: string) {
    const response = this.page.waitForResponse(
      (candidate) => new URL(candidate.url()).searchParams.get('q') === title,
    );
    await this.enterSearchText(title);
    await response;
    await this.getButton(`Follow ${title}`).first().tap();
  }

  async chooseMenuAction(title: string, action: string) {
    await this.tapButton(`More actions for ${title}`);
    await this.tapRow(action, this.sheet);
    await expect(this.sheet).toBeHidden();
  }

  async requestSignInCode(email: string) {
    await this.getField('Email').fill(email);
    await this.tapButton('Email me a code');
    // The dev entry's banner with the code would cover the top of the screen.
    await this.tapRow('Your Dueout code is');
  }

  /** Completes the sign-in screen, which must be open. */
  async signIn(email: string) {
    await this.requestSignInCode(email);
    await this.getField('Sign-in code').fill(await this.api.readEmailCode(email));
    await expect(this.getField('Sign-in code')).toBeHidden();
  }

  /** Taps a link and resolves to the URL that it opens. The test answers it, and no request leaves. */
  async openExternalLink(name: string) {
    const context = this.page.context();
    await context.route(
      /^https:/,
      (route) => route.fulfill({ contentType: 'text/html', body: name }),
      { times: 1 },
    );
    const [externalPage] = await Promise.all([
      context.waitForEvent('page'),
      this.page.getByRole('link', { name }).tap(),
    ]);
    await externalPage.waitForURL(/^https:/);
    await externalPage.close();
    return externalPage.url();
  }

  /** Stops the page's timers. It needs `page.clock.install()` before the launch. */
  async pauseClock() {
    // pauseAt rejects a time that has passed when the page receives it.
    await this.page.clock.pauseAt(Date.now() + 30_000);
  }

  /** Sends touch events, because a mouse drag ends in a click. */
  async swipeHorizontally(target: Locator, direction: 'left' | 'right') {
    await target.tap({ trial: true });
    const box = (await target.boundingBox())!;
    const distance = direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;
    const startX = box.x + box.width / 2 - distance / 2;
    const y = box.y + box.height / 2;

    const session = await this.page.context().newCDPSession(this.page);
    for (let index = 0; index <= SWIPE_STEP_COUNT; index++) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: startX + (distance * index) / SWIPE_STEP_COUNT, y }],
      });
    }
    // A touch that ends in motion starts a fling, and Chromium discards the tap that stops a fling.
    await delay(SWIPE_END_DELAY_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }
}
