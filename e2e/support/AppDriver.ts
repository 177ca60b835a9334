import {
  expect,
  type Locator,
  type Page,
  type Request,
  type WebSocketRoute,
} from '@playwright/test';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import { getVariable } from './environment';
import type { Credentials } from './TestFirm';

type Name = string | RegExp;

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

// A covered screen stays in the DOM under aria-hidden. Unlike a decoration, it contains buttons.
const UNCOVERED_SELECTOR = 'xpath=self::*[not(ancestor::*[@aria-hidden="true"][.//button])]';

/** One device that runs the app. */
export class AppDriver {
  readonly uncaughtErrors: Error[] = [];
  private readonly proxyUrl = getVariable('E2E_PROXY_URL');
  private readonly pendingRequests = new Set<Request>();
  private readonly sockets = new Set<WebSocketRoute>();
  private isServerBlocked = false;
  private stall?: { ended: Promise<void>; end(): void };

  private constructor(readonly page: Page) {}

  static async attach(page: Page): Promise<AppDriver> {
    const driver = new AppDriver(page);
    page.on('pageerror', (error) => driver.uncaughtErrors.push(error));
    await page.addInitScript((url) => (window.tickbookProxyUrl = url), driver.proxyUrl);
    await driver.emulateSafeArea();
    await driver.interceptNetwork();
    return driver;
  }

  /** Launches the app. A `path` acts as the deep link `tickbook://<path>`. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(getVariable('E2E_APP_URL') + path, { timeout: 100_000 });
  }

  /** Launches the app and signs in through the form. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.open();
    await this.submitSignInForm(credentials);
  }

  async submitSignInForm({ email, password }: Credentials): Promise<void> {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
    await expect(this.getField('Password')).toBeHidden();
  }

  /** Launches the app and creates a firm through the form. */
  async createFirm({ email, password }: Credentials): Promise<void> {
    await this.open();
    await this.pressButton('Create firm');
    await this.getField('Firm name').fill('Okafor & Chen CPAs');
    await this.getField('Your name').fill('Dan Okafor');
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Create firm');
  }

  /** Locates text on the screen that is in front. A string must match the whole text. */
  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .locator(UNCOVERED_SELECTOR)
      .filter({ visible: true });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Presses the last match, which is the one in a sheet when a sheet is open. */
  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).last().click();
  }

  /** Opens a tab of the tab bar, or a segment within a screen. */
  async openTab(name: string): Promise<void> {
    await this.page
      .getByRole('tab', { name: new RegExp(`^${name}`) })
      .last()
      .click();
  }

  /** Opens the dropdown of a form and chooses an option. */
  async selectOption(fieldLabel: string, optionLabel: string): Promise<void> {
    await this.page.getByLabel(fieldLabel, { exact: true }).last().click();
    const menu = this.page.locator('[aria-modal="true"]');
    await menu.getByText(optionLabel, { exact: true }).click();
    await expect(menu).toHaveCount(0);
  }

  /** Picks `date` (`YYYY-MM-DD`) in the calendar that is open. */
  async pickDate(date: string): Promise<void> {
    const calendar = this.page.getByTestId('calendar');
    const day = parseISO(date);
    const shownMonth = parse(await calendar.getByRole('heading').innerText(), 'MMMM yyyy', day);
    const monthOffset = differenceInCalendarMonths(day, shownMonth);
    for (let count = 0; count < Math.abs(monthOffset); count++) {
      await calendar.getByLabel(monthOffset < 0 ? 'Previous month' : 'Next month').click();
    }
    await calendar.getByLabel(format(day, 'MMMM d, yyyy')).click();
  }

  /** Airplane mode: the device reports no network. The page cannot reload in this state. */
  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
    await this.blockServer();
  }

  /** The device has a network, but requests and the socket fail. The page can still reload. */
  async blockServer(): Promise<void> {
    this.isServerBlocked = true;
    await Promise.all([...this.sockets].map((socket) => socket.close()));
    this.sockets.clear();
  }

  /** Holds requests and outgoing socket frames, with no error, until `goOnline`. */
  stallServer(): void {
    let end = (): void => undefined;
    const ended = new Promise<void>((resolve) => (end = resolve));
    this.stall = { ended, end };
  }

  /** Ends `goOffline`, `blockServer` or `stallServer`. */
  async goOnline(): Promise<void> {
    this.stall?.end();
    this.isServerBlocked = false;
    await this.page.context().setOffline(false);
  }

  async waitForRequests(): Promise<void> {
    await expect.poll(() => this.pendingRequests.size, { intervals: [50] }).toBe(0);
  }

  private async emulateSafeArea(): Promise<void> {
    const isNotched = this.page.viewportSize()?.height === 844;
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isNotched ? NOTCHED_PHONE_INSETS : HOME_BUTTON_PHONE_INSETS,
    });
  }

  private async interceptNetwork(): Promise<void> {
    const { page, pendingRequests } = this;
    page.on('request', (request) => pendingRequests.add(request));
    page.on('requestfinished', (request) => pendingRequests.delete(request));
    page.on('requestfailed', (request) => pendingRequests.delete(request));
    page.on('domcontentloaded', () => pendingRequests.clear());
    await page.route(`${this.proxyUrl}/**`, async (route) => {
      await this.stall?.ended;
      await (this.isServerBlocked ? route.abort('internetdisconnected') : route.fallback());
    });
    // `setOffline` leaves an open socket connected.
    await page.routeWebSocket(/\/ws\?/, async (socket) => {
      if (this.isServerBlocked) return socket.close();
      const server = socket.connectToServer();
      this.sockets.add(socket).add(server);
      socket.onMessage(async (frame) => {
        await this.stall?.ended;
        server.send(frame);
      });
    });
  }
}
