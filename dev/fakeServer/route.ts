import type { paths } from '@/api/schema';
import type { FakeData } from './data';
import type { FakeResponse } from './responses';

export interface RouteContext {
  data: FakeData;
  /** The values of the path template's parameters. */
  params: Record<string, string>;
  body: Buffer;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: keyof paths;
  handle: (context: RouteContext) => FakeResponse;
}

/** Returns the decoded parameters when `pathname` matches `template`, such as `/news/{id}`. */
export function matchPath(template: string, pathname: string): Record<string, string> | null {
  const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(decodeURIComponent(pathname));
  return match && { ...match.groups };
}
