import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { DividedList } from "~/components/DividedList";
import { Text } from "~/components/Text";
import { useStores } from "~/hooks/runtime";
import { useUsername } from "~/hooks/storeState";
import { useNow } from "~/hooks/useNow";
import { defineStyles } from "~/theme";

import { MessageRow } from "./MessageRow";

/** Lists the signed-in account's messages or, when signed out, those written while signed out. */
export function MessageList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const username = useUsername();
  const now = useNow();
  const { messages } = useStore(useStores().contactQueue);
  const ownMessages = messages.filter((message) => message.author === username);
  if (ownMessages.length === 0) return null;

  return (
    <View>
      <Text variant="title" accessibilityRole="header" style={styles.title}>
        {t("contact.yourMessages")}
      </Text>
      <DividedList inset={0}>
        {ownMessages.map((message) => (
          <MessageRow key={message.localId} message={message} now={now} />
        ))}
      </DividedList>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  title: { marginTop: 10, marginBottom: 2 },
}));
