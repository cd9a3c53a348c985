import {createContext} from 'react';

/** Inside a `FormScrollContent`, `{invalidFieldViews, scrollToEnd}`; null elsewhere. */
export const FormScrollContext = createContext(null);
