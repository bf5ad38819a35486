import { createContext } from 'react';

export const RepositoryContext = createContext(null);
