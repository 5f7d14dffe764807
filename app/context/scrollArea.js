import { createContext } from "react";

/** Holds `scrollIntoView(view)` of the nearest ScrollArea, or null outside one. */
export const ScrollAreaContext = createContext(null);
