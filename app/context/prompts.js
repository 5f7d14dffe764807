import { createContext } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { createStore } from "zustand/vanilla";
import { tick } from "../utils/haptics";

const TOAST_MS = 3500;

export const PromptsContext = createContext(null);

/** The one open confirmation and the one toast, and the layers that can draw them. */
export function createPrompts() {
  const store = createStore(() => ({
    layers: [],
    question: null,
    toast: null,
  }));
  let toastTimer;

  const dismissQuestion = () => store.getState().question?.answer(false);

  return {
    store,
    dismissQuestion,

    addLayer(id) {
      store.setState(({ layers }) => ({ layers: [...layers, id] }));
      return () =>
        store.setState(({ layers }) => ({
          layers: layers.filter((layer) => layer !== id),
        }));
    },

    confirm(wording) {
      dismissQuestion();
      Keyboard.dismiss();
      return new Promise((resolve) => {
        function answer(isConfirmed) {
          if (isConfirmed) tick();
          store.setState({ question: null });
          resolve(isConfirmed);
        }
        store.setState({ question: { ...wording, answer } });
      });
    },

    toast(message) {
      clearTimeout(toastTimer);
      toastTimer = setTimeout(() => store.setState({ toast: null }), TOAST_MS);
      store.setState({ toast: message });
      AccessibilityInfo.announceForAccessibility(message);
    },
  };
}
