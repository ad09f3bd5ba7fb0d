import { DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { useStores } from "~/hooks/runtime";
import { useUsername } from "~/hooks/storeState";
import { useTheme } from "~/theme";

import { getInitialRouteNames } from "./getInitialRouteNames";
import { RootStack } from "./RootStack";

export function Navigation({ onReady }) {
  const { dark, colors } = useTheme();
  const stores = useStores();
  const username = useUsername();

  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
  };
  const routeNames = getInitialRouteNames(stores.session.getState(), stores.deviceSetup.getState());

  // The key discards every screen, with its state, when the account changes.
  return (
    <NavigationContainer
      key={username}
      initialState={{ routes: routeNames.map((name) => ({ name })) }}
      onReady={onReady}
      theme={theme}
    >
      <RootStack isSignedIn={username !== null} />
    </NavigationContainer>
  );
}
