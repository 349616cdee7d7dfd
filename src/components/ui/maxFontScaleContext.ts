import { createContext } from 'react';

/** Upper limit of the system font scale for Text in a subtree. */
export const MaxFontScaleContext = createContext(2);
