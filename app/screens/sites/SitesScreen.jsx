import { useState } from "react";
import Button from "../../components/Button";
import CardList from "../../components/CardList";
import EmptyState from "../../components/EmptyState";
import OfflineNotice from "../../components/OfflineNotice";
import RefusedEdits from "../../components/RefusedEdits";
import Screen from "../../components/Screen";
import useSites from "../../hooks/useSites";
import SiteCard from "./SiteCard";
import SiteMenu from "./SiteMenu";
import SiteSheet from "./SiteSheet";

const NEW_SITE = { id: null, name: "" };

export default function SitesScreen() {
  const sites = useSites();
  const [edited, setEdited] = useState(null);
  const [menuId, setMenuId] = useState(null);
  const inMenu = sites.find(({ id }) => id === menuId);
  const isEmpty = sites.length === 0;
  const add = {
    icon: "add",
    label: "Add site",
    onPress: () => setEdited(NEW_SITE),
  };

  function rename() {
    setEdited(inMenu);
    setMenuId(null);
  }

  return (
    <>
      <Screen
        large
        title="Sites"
        scroll={isEmpty}
        right={!isEmpty && <Button compact variant="outline" {...add} />}
      >
        {isEmpty ? (
          <>
            <RefusedEdits kinds={["site"]} />
            <EmptyState
              icon="map-outline"
              title="No sites yet"
              message="A site groups the cameras in one place, such as a garden or a wood."
            >
              <Button {...add} />
            </EmptyState>
          </>
        ) : (
          <CardList
            records={sites}
            renderCard={(site) => (
              <SiteCard site={site} onMenu={() => setMenuId(site.id)} />
            )}
          >
            <OfflineNotice consequence="Your changes are kept, and sent later." />
            <RefusedEdits kinds={["site"]} />
          </CardList>
        )}
      </Screen>
      {inMenu && (
        <SiteMenu
          site={inMenu}
          onRename={rename}
          onClose={() => setMenuId(null)}
        />
      )}
      {edited && <SiteSheet site={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
