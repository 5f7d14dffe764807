import NetInfo from "@react-native-community/netinfo";
import { apiUrl } from "./build";

// Left alone, NetInfo probes a Google address on iOS. This must precede any listener.
NetInfo.configure({
  reachabilityUrl: `${apiUrl}/reachable`,
  reachabilityMethod: "HEAD",
});

export default { addEventListener: NetInfo.addEventListener };
