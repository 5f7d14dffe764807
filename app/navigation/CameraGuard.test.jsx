import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";
import { createPrompts, PromptsContext } from "../context/prompts";
import { ServicesContext } from "../context/services";
import CameraGuard from "./CameraGuard";

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

function renderStack(store, routes) {
  const navigation = createNavigationContainerRef();
  render(
    <ServicesContext value={{ cloud: { store } }}>
      <PromptsContext value={createPrompts()}>
        <NavigationContainer ref={navigation} initialState={{ routes }}>
          <Stack.Navigator screenLayout={(props) => <CameraGuard {...props} />}>
            {routes.map(({ name }) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </PromptsContext>
    </ServicesContext>,
  );
  return navigation;
}

test("going back to a removed camera's screen returns to the first screen", () => {
  const store = createStore(() => ({ rows: { camera: new Map([["1", {}]]) } }));
  const navigation = renderStack(store, [
    { name: "Tabs" },
    { name: "Files", params: { cameraId: "1" } },
    { name: "Downloads" },
  ]);

  act(() => store.setState({ rows: { camera: new Map() } }));
  expect(navigation.getCurrentRoute().name).toBe("Downloads");

  act(() => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe("Tabs");
});
