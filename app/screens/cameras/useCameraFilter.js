import { useNavigation, useRoute } from "@react-navigation/native";
import { useMemo, useState } from "react";
import useCameras from "../../hooks/useCameras";
import useSites from "../../hooks/useSites";
import { searchIn } from "../../utils/search";

const onSite = (cameras, siteId) =>
  siteId ? cameras.filter((camera) => camera.siteId === siteId) : cameras;

const startingWith = (sites, firstId) => [
  ...sites.filter(({ id }) => id === firstId),
  ...sites.filter(({ id }) => id !== firstId),
];

/**
 * The site is a route parameter, so that Sites can open the list on one.
 * It also passes `firstSiteId`, which keeps that site's pill in sight.
 */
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
    () => searchIn(onSite(all, siteId), search),
    [all, siteId, search],
  );

  return {
    cameras,
    total: all.length,
    sites: startingWith(sites, params?.firstSiteId),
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
