import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";

import { Toast } from "~/components/Toast";
import { i18n } from "~/i18n";
import { darkTheme, lightTheme } from "~/theme";

// Clears the tab bar and a screen's footer button.
const TOAST_BOTTOM_OFFSET = 100;
const TOAST_ANIMATION_MS = 200;

function renderToast({ message, type }) {
  return <Toast message={message} type={type} />;
}

export function UiProviders({ children }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const animationScale = useReducedMotion() ? 0 : 1;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={{ ...theme, animation: { scale: animationScale } }}>
              <ToastProvider
                animationDuration={TOAST_ANIMATION_MS * animationScale}
                offsetBottom={TOAST_BOTTOM_OFFSET}
                renderToast={renderToast}
              >
                <StatusBar style="light" />
                {children}
              </ToastProvider>
            </PaperProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
