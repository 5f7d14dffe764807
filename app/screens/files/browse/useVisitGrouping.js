import { useState } from "react";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import usePlatform from "../../../hooks/usePlatform";

const createGrouping = (storage) =>
  createStore(
    persist(
      (set) => ({ byVisit: false, setByVisit: (byVisit) => set({ byVisit }) }),
      {
        name: "fileGrouping",
        version: 1,
        storage: createJSONStorage(() => storage),
      },
    ),
  );

/** "Group into visits": off at first, then as the user last left it on this phone. */
export default function useVisitGrouping() {
  const { storage } = usePlatform();
  const [grouping] = useState(() => createGrouping(storage));
  return useStore(grouping);
}
