import { createContext } from 'react';

/** False inside a screen that is out of view. Outside any screen it is always true. */
export const ScreenFocusContext = createContext(true);
