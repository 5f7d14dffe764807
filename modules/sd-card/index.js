export { createSdCard } from "./sdCard.js";
export * from "./timeline/index.js";
