import { createContext } from 'react';

export const InsideSheetContext = createContext(false);
