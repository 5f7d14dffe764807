import { garden } from "./garden.js";
import { meadow } from "./meadow.js";
import { stream } from "./stream.js";
import { woodland } from "./woodland.js";

/** Each has its `animals`, and what is drawn `behind` and `inFront` of them. */
export const HABITATS = { woodland, stream, garden, meadow };
