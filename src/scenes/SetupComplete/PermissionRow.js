import { useTranslation } from "react-i18next";

import { Button } from "~/components/Button";
import { IconBadge } from "~/components/IconBadge";
import { ListRow } from "~/components/ListRow";
import { StatusChip } from "~/components/StatusChip";

/**
 * @param {{
 *   icon: string,
 *   title: string,
 *   reason: string,
 *   status: import("~/device/types").PermissionStatus,
 *   onRequest: () => void,
 * }} props
 */
export function PermissionRow({ icon, title, reason, status, onRequest }) {
  const { t } = useTranslation();
  const isBlocked = status === "blocked";

  const trailing =
    status === "granted" ? (
      <StatusChip icon="check" tone="success" label={t("setup.complete.allowed")} />
    ) : (
      <Button
        variant="tonal"
        isCompact
        label={t(isBlocked ? "common.settings" : "common.allow")}
        accessibilityLabel={t(`setup.complete.${isBlocked ? "openSettingsNamed" : "allowNamed"}`, {
          name: title,
        })}
        onPress={onRequest}
      />
    );

  return (
    <ListRow
      leading={<IconBadge icon={icon} />}
      title={title}
      subtitle={reason}
      trailing={trailing}
    />
  );
}
