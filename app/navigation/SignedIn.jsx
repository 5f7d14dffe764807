import { use, useEffect, useState } from "react";
import createServices from "../context/createServices";
import { PromptsContext } from "../context/prompts";
import { ServicesContext } from "../context/services";
import useCloud from "../hooks/useCloud";
import usePlatform from "../hooks/usePlatform";
import useServices from "../hooks/useServices";
import useSyncTriggers from "../hooks/useSyncTriggers";
import useSystemDialogs from "../hooks/useSystemDialogs";
import TroubleScreen from "../screens/TroubleScreen";
import Navigator from "./Navigator";

function LocalStoreGate() {
  const { cloud } = useServices();
  const isReady = useCloud((state) => state.ready);
  const loadError = useCloud((state) => state.loadError);
  useSyncTriggers();
  useSystemDialogs();

  if (loadError) return <TroubleScreen cause="storage" onRetry={cloud.start} />;
  return isReady && <Navigator />;
}

export default function SignedIn({ accounts }) {
  const platform = usePlatform();
  const { dismissQuestion } = use(PromptsContext);
  const [services] = useState(() => createServices({ platform, accounts }));

  useEffect(() => {
    services.start();
    return services.stop;
  }, [services]);

  // A 401 can end the session while a confirmation is open.
  useEffect(() => dismissQuestion, [dismissQuestion]);

  return (
    <ServicesContext value={services}>
      <LocalStoreGate />
    </ServicesContext>
  );
}
