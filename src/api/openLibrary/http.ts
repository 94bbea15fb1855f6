import type { z } from 'zod';

import { CatalogueError } from '@/services/openLibrary';

/** The settings that all requests of one lookup share. */
export interface RequestContext {
  baseUrl: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** The `Date.now()` value at which the lookup times out. */
  deadlineMs: number;
}

export async function sendRequest(
  { baseUrl, headers, signal }: RequestContext,
  path: string,
  parameters?: Record<string, string>,
): Promise<Response> {
  const queryString = parameters ? `?${new URLSearchParams(parameters).toString()}` : '';
  try {
    return await fetch(`${baseUrl}${path}${queryString}`, { headers, signal, credentials: 'omit' });
  } catch (cause) {
    throw new CatalogueError('network', { cause });
  }
}

export async function parseResponse<Body>(
  response: Response,
  schema: z.ZodType<Body>,
): Promise<Body> {
  if (!response.ok) {
    const cause = new Error(`Expected a 2xx response, got status=${response.status}`);
    throw new CatalogueError('invalid-response', { cause });
  }
  try {
    return schema.parse(await response.json());
  } catch (cause) {
    throw new CatalogueError('invalid-response', { cause });
  }
}
