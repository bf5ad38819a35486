import { createContext } from 'react';

/** Holds { settings, today, locale, formatter }, which every figure and form depends on. */
export const EnvironmentContext = createContext(null);
