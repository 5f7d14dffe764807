// First, because it installs the globals that the libraries below expect.
import { registerRootComponent } from "expo";
import App from "./app/App";
import platform from "./native";

registerRootComponent(() => <App platform={platform} />);
