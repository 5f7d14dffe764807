import { createSettingsEditor } from "@gloaming/modules/camera-link";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import useServices from "../../hooks/useServices";
import { succeed, warn } from "../../utils/haptics";
import { summarise } from "./wording";

export default function useSettingsEditor(cameraId) {
  const { link, cloud } = useServices();
  const editor = useMemo(
    () => createSettingsEditor({ link, cloud, cameraId }),
    [link, cloud, cameraId],
  );
  useEffect(() => editor.open(), [editor]);

  async function apply() {
    await editor.apply();
    if (summarise(editor.store.getState())?.tone === "danger") warn();
    else succeed();
  }

  const draft = useStore(editor.store);
  return { draft, apply, edit: editor.edit, refresh: editor.refresh };
}
