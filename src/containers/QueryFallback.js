import { useTranslation } from "react-i18next";

import { EmptyState } from "~/components/EmptyState";
import { getErrorMessage } from "~/i18n/getErrorMessage";

/**
 * Stands in for a query that has no data: its error with a retry button, or else `skeleton`.
 *
 * @param {{
 *   query: import("@tanstack/react-query").UseQueryResult,
 *   skeleton: import("react").ReactNode,
 *   errorTitle: string,
 * }} props
 */
export function QueryFallback({ query, skeleton, errorTitle }) {
  const { t } = useTranslation();
  if (!query.isError) return skeleton;

  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={errorTitle}
      message={getErrorMessage(query.error)}
      action={{ label: t("common.tryAgain"), onPress: query.refetch }}
    />
  );
}
