import { createContext } from "react";

/** The modules at work for the account that is signed in. */
export const ServicesContext = createContext(null);
