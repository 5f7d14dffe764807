import { use } from "react";
import { PlatformContext } from "../context/platform";

export default function usePlatform() {
  return use(PlatformContext);
}
