import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import routes from "../screens/routes";
import { colors } from "../theme";
import TabIcon from "./TabIcon";
import styles from "./Tabs.styles";

const BAR_HEIGHT = 56;
const Tab = createBottomTabNavigator();
const tabs = routes.filter((route) => route.tabIcon);

export default function Tabs() {
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {tabs.map(({ name, component, tabIcon, useBadge }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <TabIcon name={tabIcon} focused={focused} useBadge={useBadge} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
