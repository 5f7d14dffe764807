import useCloud from "./useCloud";
import useServices from "./useServices";

/** Every camera, in order of name, as `useCamera` gives one. */
export default function useCameras() {
  return useCloud(useServices().cloud.select.cameras);
}
