import type { z } from 'zod';

import type { RateLimitName } from '../rateLimits';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** One sentence for the API page. */
  summary: string;
  /** Who may call it; any signed-in member unless stated. */
  access?: 'guest' | 'moderator';
  rateLimit?: RateLimitName;
  /** Path parameters together with the query (GET, DELETE) or the body. */
  input: z.ZodType;
  output: z.ZodType;
  /** The body is a multipart form with one `file`. */
  multipart?: true;
  /** The answer is a body of this media type instead of JSON. */
  produces?: string;
}

export type RouteTable = Record<string, Route>;
