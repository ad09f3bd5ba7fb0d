import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "~/components/Button";
import { Intro } from "~/components/Intro";
import { Notice } from "~/components/Notice";
import { CONTENT_COLUMN, defineStyles } from "~/theme";

import { ContactLink } from "./ContactLink";
import { Hero } from "./Hero";

export function WelcomeScene({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <Hero />
      <View style={styles.body}>
        {route.params?.hasRequestedCredentials ? (
          <Notice
            tone="success"
            icon="email-check-outline"
            isAnnounced
            message={t("onboarding.requestCredentials.success")}
          />
        ) : (
          <Intro title={t("onboarding.welcome.title")} message={t("onboarding.welcome.message")} />
        )}
        <Button
          label={t("onboarding.welcome.signIn")}
          onPress={() => navigation.navigate("SignIn")}
          style={styles.firstButton}
        />
        <Button
          variant="tonal"
          label={t("onboarding.welcome.needCredentials")}
          onPress={() => navigation.navigate("RequestCredentials")}
          style={styles.secondButton}
        />
        <Button
          variant="text"
          label={t("onboarding.welcome.faq")}
          onPress={() => navigation.navigate("Faq")}
        />
        <ContactLink onPress={() => navigation.navigate("Contact")} />
      </View>
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  body: { ...CONTENT_COLUMN, paddingHorizontal: 24, paddingTop: 26 },
  firstButton: { marginTop: 26 },
  secondButton: { marginTop: 12, marginBottom: 6 },
}));
