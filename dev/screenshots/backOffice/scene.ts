import type { Page } from '@playwright/test';

/** One state of one back-office page. */
export interface BackOfficeScene {
  name: string;
  /** The part of the address after `/back-office/`. */
  path: string;
  /** Operates the page as a specialist would, until the state shows. */
  interact?: (page: Page) => Promise<void>;
}
