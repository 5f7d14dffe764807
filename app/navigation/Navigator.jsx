import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { createURL, getLinkingURL } from "expo-linking";
import { useState } from "react";
import DownloadBar from "../components/DownloadBar";
import routes from "../screens/routes";
import { colors } from "../theme";
import CameraGuard from "./CameraGuard";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();
const stacked = routes.filter((route) => !route.tabIcon);

const SCREEN_OPTIONS = {
  headerShown: false,
  // Maps, sliders and pictures take sideways drags, so on iOS only the edge swipes back.
  fullScreenGestureEnabled: false,
};

const theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.line,
    notification: colors.accent,
  },
};

const describeLinks = () => ({
  prefixes: [createURL("/")],
  // The latest link, so that an invitation opened before signing in is not forgotten.
  getInitialURL: getLinkingURL,
  config: {
    screens: { Tabs: { screens: { Cameras: "", Invitations: "invitations" } } },
  },
});

export default function Navigator() {
  const [linking] = useState(describeLinks);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <DownloadBar>
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={(screen) => <CameraGuard {...screen} />}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {stacked.map((route) => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Navigator>
      </DownloadBar>
    </NavigationContainer>
  );
}
