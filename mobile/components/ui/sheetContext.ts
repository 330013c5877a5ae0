import { createContext } from 'react';

/** True inside a `Sheet`, whose keyboard handling requires its own text input component. */
export const IsInSheetContext = createContext(false);
