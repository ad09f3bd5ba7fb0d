import { useTranslation } from "react-i18next";

import { Header } from "~/components/Header";
import { Icon } from "~/components/Icon";
import { IconBadge } from "~/components/IconBadge";
import { ListCard } from "~/components/ListCard";
import { ListRow } from "~/components/ListRow";
import { Screen } from "~/components/Screen";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { useAccountQuery } from "~/hooks/queries";
import { useServices } from "~/hooks/runtime";
import { useUsername } from "~/hooks/storeState";
import { defineStyles } from "~/theme";

import { DeviceSection } from "./DeviceSection";
import { SignOutRow } from "./SignOutRow";

const ACCOUNT_LINKS = [
  { routeName: "ChangePassword", icon: "lock-outline", titleKey: "changePassword.header" },
  { routeName: "Activity", icon: "devices", titleKey: "activity.header" },
  { routeName: "Contact", icon: "message-text-outline", titleKey: "contact.header" },
];

export function AccountScene({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appVersion } = useServices().deviceInfo;
  const username = useUsername();
  const account = useAccountQuery().data;

  return (
    <Screen header={<Header title={t("account.header")} />}>
      <ListCard>
        <ListRow
          accessible
          leading={<IconBadge icon="account" size={44} />}
          title={username}
          subtitle={account?.email}
        />
      </ListCard>
      <SectionTitle>{t("account.thisDevice")}</SectionTitle>
      <DeviceSection />
      <SectionTitle>{t("account.yourAccount")}</SectionTitle>
      <ListCard>
        {ACCOUNT_LINKS.map(({ routeName, icon, titleKey }) => (
          <ListRow
            key={routeName}
            leading={<Icon name={icon} />}
            title={t(titleKey)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
      <ListCard>
        <SignOutRow />
      </ListCard>
      <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.version}>
        {t("account.version", { version: appVersion })}
      </Text>
    </Screen>
  );
}

const useStyles = defineStyles(() => ({
  version: { marginTop: -6 },
}));
