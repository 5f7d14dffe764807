import { use, useEffect, useId } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { PromptsContext } from "../context/prompts";
import ConfirmDialog from "./ConfirmDialog";
import styles from "./PromptLayer.styles";
import Toast from "./Toast";

/**
 * Draws the open question and toast over its children. The app has one and each
 * sheet has one, and only the topmost draws, because iOS cannot stack sibling modals.
 */
export default function PromptLayer({ children }) {
  const id = useId();
  const prompts = use(PromptsContext);
  const { layers, question, toast } = useStore(prompts.store);
  useEffect(() => prompts.addLayer(id), [prompts, id]);

  const isTopmost = layers.at(-1) === id;
  const isAsking = isTopmost && question !== null;
  return (
    <View style={styles.fill}>
      {/* Were it flattened away, each question would detach and reattach every native screen. */}
      <View collapsable={false} aria-hidden={isAsking} style={styles.fill}>
        {children}
      </View>
      {isAsking && <ConfirmDialog {...question} />}
      {isTopmost && toast !== null && <Toast message={toast} />}
    </View>
  );
}
