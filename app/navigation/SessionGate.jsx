import { useEffect } from "react";
import { useStore } from "zustand";
import SignInScreen from "../screens/auth/SignInScreen";
import TroubleScreen from "../screens/TroubleScreen";
import SignedIn from "./SignedIn";

export default function SessionGate({ accounts }) {
  const { phase, session, expiredEmail } = useStore(accounts.store);

  useEffect(() => {
    accounts.restore();
  }, [accounts]);

  switch (phase) {
    case "signedIn":
      // The key remounts the tree, so nothing of one account outlives it.
      return <SignedIn key={session.deviceId} accounts={accounts} />;
    case "signedOut":
      return <SignInScreen accounts={accounts} expiredEmail={expiredEmail} />;
    case "unreadable":
      return <TroubleScreen cause="storage" onRetry={accounts.restore} />;
    default:
      return null;
  }
}
