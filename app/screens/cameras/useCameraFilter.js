import { useNavigation, useRoute } from "@react-navigation/native";
import { useMemo, useState } from "react";
import useCameras from "../../hooks/useCameras";
import useSites from "../../hooks/useSites";
import { filterCameras } from "./filterCameras";

/** The site is a route parameter, so that Sites can open the list on one. */
export default function useCameraFilter() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const all = useCameras();
  const sites = useSites();
  const [search, setSearch] = useState("");
  const chooseSite = (siteId) => navigation.setParams({ siteId });

  // The chosen site may have been deleted on another device.
  const siteId = sites.find(({ id }) => id === params?.siteId)?.id;
  const cameras = useMemo(
    () => filterCameras(all, { siteId, search }),
    [all, siteId, search],
  );

  return {
    cameras,
    total: all.length,
    sites,
    siteId,
    chooseSite,
    search,
    setSearch,
    clear() {
      chooseSite(undefined);
      setSearch("");
    },
  };
}
