import { createContext } from 'react';

/** True for the content of a sheet. */
export const IsInSheetContext = createContext(false);

/** Registers a visible sheet with SheetProvider, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);
