import { use } from "react";
import { PromptsContext } from "../context/prompts";

/** `await confirm({ title, message, confirmLabel, cancelLabel, destructive })` is true or false. */
export default function useConfirm() {
  return use(PromptsContext).confirm;
}
