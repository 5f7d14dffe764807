export { createCamera } from "./camera.js";
export { createCard } from "./card/card.js";
export { CARD_CASES } from "./card/cases.js";
export { readFolderCard } from "./card/folder.js";
export { startFarm } from "./farm.js";
export { LOCAL_NETWORK } from "./firmware/wifi.js";
export { createAir } from "./links/air.js";
export { startCamera } from "./sockets.js";
