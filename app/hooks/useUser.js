import { useStore } from "zustand";
import useCloud from "./useCloud";
import useServices from "./useServices";

/** The signed-in user. Until the first sync, only `email` is known. */
export default function useUser() {
  const { accounts, cloud } = useServices();
  const email = useStore(accounts.store, ({ session }) => session?.email);
  return useCloud(({ rows }) => rows.user.get(cloud.userId)) ?? { email };
}
