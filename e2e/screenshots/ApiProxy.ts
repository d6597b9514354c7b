import { join } from 'node:path';

import type { Page, Route } from '@playwright/test';

import type { ApiSchema } from '~/common/api/ApiClient';

const PREVIEW_DIRECTORY = join(__dirname, '../../dev/dist');
const PREVIEW_PATH = /^\/($|_expo\/|assets\/)/;

export type ResponseOverride =
  | 'pending'
  | 'unreachable'
  | { status: number; code: ApiSchema<'Problem'>['code'] }
  | { body: () => object }
  /** A `JSON.parse` reviver for the server's response. */
  | { revive: (key: string, value: unknown) => unknown };

/** Serves the exported preview on the dev server's origin, and alters chosen API responses. */
export class ApiProxy {
  /** Requests that will be answered and have not been yet. */
  activeRequestCount = 0;
  private overrides: { path: RegExp; response: ResponseOverride }[] = [];

  async attach(page: Page): Promise<void> {
    await page.route(
      url => url.protocol === 'http:',
      async route => {
        this.activeRequestCount++;
        await this.handleRoute(route).finally(() => this.activeRequestCount--);
      }
    );
  }

  /** The latest override of a path applies. */
  override(path: RegExp, response: ResponseOverride): void {
    this.overrides.unshift({ path, response });
  }

  clearOverrides(): void {
    this.overrides = [];
  }

  private async handleRoute(route: Route): Promise<void> {
    const { pathname } = new URL(route.request().url());
    if (PREVIEW_PATH.test(pathname)) {
      const filePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: join(PREVIEW_DIRECTORY, filePath) });
    }
    const override = this.overrides.find(({ path }) => path.test(pathname))?.response;
    if (override === 'pending') return;
    if (override === 'unreachable') return route.abort();
    if (override && 'code' in override) {
      return route.fulfill({ status: override.status, json: override });
    }
    if (override && 'body' in override) return route.fulfill({ json: override.body() });

    const response = await route.fetch();
    const text = await response.text();
    const body = override && text ? JSON.stringify(JSON.parse(text, override.revive)) : text;
    return route.fulfill({ status: response.status(), contentType: 'application/json', body });
  }
}
