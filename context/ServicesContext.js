import { createContext } from 'react';

/** Holds the device adapters that the entry point passed to App. */
export const ServicesContext = createContext(null);
