import { use } from "react";
import { ServicesContext } from "../context/services";

export default function useServices() {
  return use(ServicesContext);
}
