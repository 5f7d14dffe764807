import useCloud from "./useCloud";
import useServices from "./useServices";

/** A camera's record, with `role`, `siteName`, and whether a change to it is `waiting`. */
export default function useCamera(cameraId) {
  const { select } = useServices().cloud;
  return useCloud((state) => select.camera(state, cameraId));
}
