import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Header } from "~/components/Header";
import { Logo } from "~/components/Logo";
import { defineStyles, RADII } from "~/theme";

/** A header whose colour continues behind the first card. */
export function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <Header title={t("common.appName")} leading={<Logo size={30} />} />
      <View style={styles.extension} />
    </>
  );
}

const EXTENSION_HEIGHT = 72;

const useStyles = defineStyles(({ colors }) => ({
  extension: {
    height: EXTENSION_HEIGHT,
    marginTop: -1,
    marginBottom: -EXTENSION_HEIGHT,
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
}));
