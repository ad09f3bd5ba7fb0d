import { createStackNavigator } from "@react-navigation/stack";
import { useReducedMotion } from "react-native-reanimated";

import { ActivityScene } from "~/scenes/Activity";
import { ChangePasswordScene } from "~/scenes/ChangePassword";
import { ConnectionCheckScene } from "~/scenes/ConnectionCheck";
import { ContactScene } from "~/scenes/Contact";
import { FaqScene } from "~/scenes/Faq";
import { RequestCredentialsScene } from "~/scenes/RequestCredentials";
import { SetupCompleteScene } from "~/scenes/SetupComplete";
import { SetupWizardScene } from "~/scenes/SetupWizard";
import { SignInScene } from "~/scenes/SignIn";
import { WelcomeScene } from "~/scenes/Welcome";

import { Tabs } from "./Tabs";

const Stack = createStackNavigator();

export function RootStack({ isSignedIn }) {
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: "none" }),
  };

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="SetupWizard"
            component={SetupWizardScene}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="SetupComplete" component={SetupCompleteScene} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScene} />
          <Stack.Screen name="ConnectionCheck" component={ConnectionCheckScene} />
          <Stack.Screen name="Activity" component={ActivityScene} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScene} />
          <Stack.Screen name="SignIn" component={SignInScene} />
          <Stack.Screen name="RequestCredentials" component={RequestCredentialsScene} />
          <Stack.Screen name="Faq" component={FaqScene} />
        </>
      )}
      <Stack.Screen name="Contact" component={ContactScene} />
    </Stack.Navigator>
  );
}
