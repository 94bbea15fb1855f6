import { createRequiredContext } from '@/lib/requiredContext';

/** Provides the function that opens the Add Book sheet. */
export const [AddBookContext, useOpenAddBook] = createRequiredContext<() => void>('AddBookContext');
