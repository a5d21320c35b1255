import { createContext } from 'react';

/** Holds `registerDialog()`, which marks a dialog as open and returns its unregister function. */
export const DialogContext = createContext(null);
