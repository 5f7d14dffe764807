export { readSettings } from "./settings.js";
export { startServer } from "./start.js";
