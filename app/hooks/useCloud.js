import { useStore } from "zustand";
import useServices from "./useServices";

export default function useCloud(selector) {
  return useStore(useServices().cloud.store, selector);
}
