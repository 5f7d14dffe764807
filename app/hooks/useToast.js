import { use } from "react";
import { PromptsContext } from "../context/prompts";

export default function useToast() {
  return use(PromptsContext).toast;
}
