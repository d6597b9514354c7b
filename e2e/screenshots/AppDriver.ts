import { expect, type Locator, type Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { ApiSchema } from '~/common/api/ApiClient';
import type { AlertPushData } from '~/common/services/PushGateway';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';
import type { resources } from '~/common/translations/resources';

import { ApiProxy } from './ApiProxy';

type Namespace = keyof (typeof resources)['en'];
export type TranslationKey = Extract<ParseKeys<Namespace[]>, `${string}:${string}`>;
type Role = Parameters<Page['getByRole']>[0];

const PUSH_PATH = /^\/dev\/pushes/;
const DEMO_PASSWORD = 'frostline-demo';
/** Longer than the app's debounces, such as the one before it requests sparklines. */
const IDLE_MS = 250;

/** Operates the preview in either language, by translation key. */
export class AppDriver {
  readonly api = new ApiProxy();
  private userId = '';
  private storedItems: Record<string, string> = {};

  constructor(
    readonly page: Page,
    readonly language: Language
  ) {}

  async loadPreview(): Promise<void> {
    await this.api.attach(this.page);
    await this.page.goto('/');
    await this.page.getByRole('heading').waitFor();
  }

  /** Drops the previous scenario's responses and stored items. */
  reset(): void {
    this.storedItems = { 'settings:language': this.language };
    this.api.clearOverrides();
    // An alarm of the demo fleet would cover the screen.
    this.api.override(PUSH_PATH, { body: () => ({ items: [] }) });
  }

  /** Applies at the next `launch`. */
  storeItem(key: string, value: string): void {
    this.storedItems[key] = value;
  }

  /** Restarts the app: signed in as a demo user, or on Sign-in when `email` is null. */
  async launch(email: string | null): Promise<void> {
    if (email) {
      const data = { email, password: DEMO_PASSWORD };
      const response = await this.page.request.post('/auth/login', { data });
      const session: ApiSchema<'Session'> = await response.json();
      this.userId = session.user.id;
      this.storeItem('session.v1', JSON.stringify({ session, isSignOutPending: false }));
    }
    const previousHeading = await this.page.locator('[role=heading]').first().elementHandle();
    await this.page.evaluate(items => {
      localStorage.clear();
      Object.assign(localStorage, items);
      window.dispatchEvent(new Event('preview:relaunch'));
    }, this.storedItems);
    await this.page.waitForFunction(heading => !heading?.isConnected, previousHeading);
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
    await this.page.getByRole('heading').first().waitFor();
  }

  /** The text up to its first placeholder. */
  getText(key: TranslationKey): string {
    const [namespace = '', path = ''] = key.split(':');
    const text: string = i18n.getResource(this.language, namespace, path);
    return text.replace(/\{\{.*/, '').trim();
  }

  findControl(key: TranslationKey, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name: this.getText(key) }).last();
  }

  async press(key: TranslationKey, role?: Role): Promise<void> {
    await this.findControl(key, role).click();
  }

  async fill(key: TranslationKey, text: string): Promise<void> {
    const field = this.page.getByLabel(this.getText(key), { exact: true });
    await field.and(this.page.locator('input, textarea')).last().fill(text);
  }

  /** Presses the first card whose label has the text of `key`. */
  async pressCard(key: TranslationKey): Promise<void> {
    const name = new RegExp(`[,،] ${this.getText(key)}.*[,،] `);
    await this.page.getByRole('button', { name }).first().click();
  }

  async openTab(name: keyof (typeof resources)['en']['navigation']['tabs']): Promise<void> {
    await this.press(`navigation:tabs.${name}`, 'tab');
  }

  async scrollTo(key: TranslationKey): Promise<void> {
    const text = this.page.getByText(this.getText(key), { exact: true }).last();
    await text.evaluate(element => element.scrollIntoView());
  }

  /** Loses the connection, then returns to the foreground so that the screen refreshes. */
  async goOffline(): Promise<void> {
    await this.waitUntilIdle();
    this.api.override(/./, 'unreachable');
    await this.page.evaluate(() => {
      window.dispatchEvent(new Event('offline'));
      for (const value of [true, false]) {
        Object.defineProperty(document, 'hidden', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  /** Makes each write of the user's durable data fail, until the next `launch`. */
  async fillStorage(): Promise<void> {
    await this.page.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function setItemUnlessDurable(key, value) {
        if (key.startsWith('durable:')) throw new Error('The storage is full');
        setItem.call(this, key, value);
      };
      window.addEventListener('preview:relaunch', () => (Storage.prototype.setItem = setItem), {
        once: true,
      });
    });
  }

  async receivePushes(pushes: AlertPushData[]): Promise<void> {
    const items = pushes.map(push => ({ sequence: 0, data: { ...push, userId: this.userId } }));
    this.api.override(PUSH_PATH, { body: () => ({ items: items.splice(0) }) });
    await this.page.getByRole('alertdialog').waitFor();
  }

  /** Resolves once no request is active and the page has not changed for `IDLE_MS`. */
  async waitUntilIdle(): Promise<void> {
    const isIdle = async (): Promise<boolean> => {
      const hasChanged = await this.page.evaluate(async idleMs => {
        await document.fonts.ready;
        const before = document.body.innerHTML;
        await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), idleMs));
        return document.body.innerHTML !== before;
      }, IDLE_MS);
      return !hasChanged && this.api.activeRequestCount === 0;
    };
    await expect.poll(isIdle, { intervals: [0] }).toBe(true);
  }
}
