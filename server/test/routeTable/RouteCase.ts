import type { Caller } from './callers';

export const TODAY = '2026-09-22';
export const NOW = `${TODAY}T09:00:00+05:30`;
export const PAST_DATE = '2026-09-21';
export const PAST_RANGE = { from: '2026-09-14', to: PAST_DATE };
export const FINAL_MONTH = '2026-08';
export const DRAFT_MONTH = '2026-09';
export const FIRST_PAGE = { cursor: '', limit: 20 };

/** The `id` of a record that a request creates. */
export const NEW_ID = '00000000-0000-4000-8000-000000000001';

/** A valid request, and who may send it. A string such as `':staffId'` is that fixture value. */
export interface RouteCase {
  /** The method and the path as the router declares them. */
  route: string;
  /** Distinguishes several cases of one route. */
  variant?: string;
  allowed: readonly Caller[];
  /** The outcomes that differ from those of `getExpectedRefusal`. */
  refusals?: Partial<Record<Caller, string>>;
  /** A path parameter that is not listed takes the fixture value of its own name. */
  params?: Record<string, string>;
  query?: object;
  /** JSON, or the text parts of a multipart body if there is a `file`. */
  body?: object;
  file?: { fieldName: string; content: Buffer };
  /** For a create with a client-generated `id`: the fixture value that is a record of that kind. */
  existingIdName?: string;
  /** For a batch route, which answers 200 and refuses items one by one. */
  isItemAccepted?(responseBody): boolean;
}
