import { createContext } from 'react';

/** True inside a swiped row: the touch that ends a swipe can also arrive as a press. */
export const PressSuppressionContext = createContext(false);
