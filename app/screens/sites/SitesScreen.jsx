import { useState } from "react";
import Button from "../../components/Button";
import CardList from "../../components/CardList";
import OfflineNotice from "../../components/OfflineNotice";
import RefusedEdits from "../../components/RefusedEdits";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import useSites from "../../hooks/useSites";
import { searchIn } from "../../utils/search";
import NoSites from "./NoSites";
import SiteCard from "./SiteCard";
import SiteMenu from "./SiteMenu";
import SiteSheet from "./SiteSheet";

const NEW_SITE = { id: null, name: "" };

export default function SitesScreen() {
  const sites = useSites();
  const [search, setSearch] = useState("");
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
        scroll={false}
        right={!isEmpty && <Button compact variant="outline" {...add} />}
      >
        <CardList
          records={searchIn(sites, search)}
          renderCard={(site) => (
            <SiteCard site={site} onMenu={() => setMenuId(site.id)} />
          )}
          empty={<NoSites isFiltered={!isEmpty} addButtonProps={add} />}
        >
          <OfflineNotice consequence="Your changes are kept, and sent later." />
          <RefusedEdits kinds={["site"]} />
          <SearchField
            label="Search sites"
            total={sites.length}
            value={search}
            onChangeText={setSearch}
          />
        </CardList>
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
