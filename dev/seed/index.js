export { backendOf, makeAccount } from "./accounts.js";
export { giveCamera, shareCamera } from "./cameras.js";
export { seed } from "./world.js";
