import {
  createOpenLibraryClient,
  OPEN_LIBRARY_URL,
  type OpenLibraryClientOptions,
} from '@/api/openLibrary/client';
import type { OpenLibraryClient } from '@/services/openLibrary';

import type { ConditionsStore } from './conditions';

/** The real client, with the address that the `catalogue` condition selects at each call. */
export function createSwitchableClient(
  conditions: ConditionsStore,
  standInOptions: OpenLibraryClientOptions,
): OpenLibraryClient {
  function getClient(): OpenLibraryClient {
    const { catalogue } = conditions.getState();
    if (catalogue === 'live') return createOpenLibraryClient({ baseUrl: OPEN_LIBRARY_URL });
    const { baseUrl } = standInOptions;
    return createOpenLibraryClient({
      ...standInOptions,
      baseUrl: catalogue === 'stand-in' ? baseUrl : `${baseUrl}/${catalogue}`,
      coversBaseUrl: baseUrl,
    });
  }

  return {
    searchByTitle: (...parameters) => getClient().searchByTitle(...parameters),
    searchByIsbn: (...parameters) => getClient().searchByIsbn(...parameters),
    searchByKeywords: (...parameters) => getClient().searchByKeywords(...parameters),
    searchByPhrases: (...parameters) => getClient().searchByPhrases(...parameters),
    getCoverUrl: (...parameters) => getClient().getCoverUrl(...parameters),
  };
}
