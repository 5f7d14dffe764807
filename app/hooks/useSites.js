import useCloud from "./useCloud";
import useServices from "./useServices";

/** Every site, in order of name, with its `cameraCount` and whether it is `mine`. */
export default function useSites() {
  return useCloud(useServices().cloud.select.sites);
}
