import { createContext } from 'react';

/** True for the content of a sheet. */
export const IsInSheetContext = createContext(false);

/** True while the enclosing sheet is open and no other sheet covers it. */
export const IsSheetActiveContext = createContext(false);

interface SheetStack {
  topSheetId?: string;
  /** Pushes a visible sheet, and returns the function that removes it. */
  registerSheet?: (sheetId: string) => () => void;
}

export const SheetStackContext = createContext<SheetStack>({});
