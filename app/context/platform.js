import { createContext } from "react";

/** What the entry point hands in: the phone's libraries, or stand-ins for them. */
export const PlatformContext = createContext(null);
