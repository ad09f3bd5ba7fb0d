import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { AccountScene } from "~/scenes/Account";
import { CoverageScene } from "~/scenes/Coverage";
import { FaqScene } from "~/scenes/Faq";
import { HomeScene } from "~/scenes/Home";

import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScene} />
      <Tab.Screen name="Coverage" component={CoverageScene} />
      <Tab.Screen name="Faq" component={FaqScene} />
      <Tab.Screen name="Account" component={AccountScene} />
    </Tab.Navigator>
  );
}
