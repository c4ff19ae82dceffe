import {createContext, use} from 'react';

export const ShownContext = createContext(true);

/** False inside a screen that is behind another, or in a tab that is not the chosen one. */
export const useIsShown = () => use(ShownContext);
