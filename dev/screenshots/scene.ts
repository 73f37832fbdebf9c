import type { Page } from '@playwright/test';
import type { FakeData, FakeServer, Fault } from '../fakeServer';
import type { PreviewOptions } from '../preview/browser';

/** One state of one screen. Each file in scenes/ exports an array of them as `scenes`. */
export interface Scene extends PreviewOptions {
  name: string;
  /** The route to open, such as `/calculator?priceRub=4850000`. */
  path: string;
  /** Replaces parts of the demo data on the fake server. */
  data?: Partial<FakeData>;
  /** Faults by path prefix, active from the launch. */
  faults?: Record<string, Fault>;
  /** Runs before the app opens, for example to intercept requests. May return its cleanup. */
  setUp?: (page: Page, server: FakeServer) => Promise<void | (() => Promise<void>)>;
  /** Operates the app as a user would, until the state shows. */
  interact?: (page: Page, server: FakeServer) => Promise<void>;
  /** Text that is visible once the state shows. */
  expectedText?: string | RegExp;
  /** Runs before each screenshot, for content that reloads when the variant changes. */
  waitUntilReady?: (page: Page) => Promise<void>;
  /** Text that is scrolled to the top of the screen before each screenshot. */
  scrollToText?: string | RegExp;
}
