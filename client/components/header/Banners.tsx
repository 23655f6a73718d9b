import { palette } from "@/config";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useConnection } from "@/stores/connection";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";

export function Banners() {
  const isOffline = useConnection(({ unreachable, slowCalls }) => unreachable || slowCalls > 0);
  const campus = useAppSettings().data?.demoCampus;
  return (
    <>
      {isOffline && (
        <Box role="alert" className="flex-row items-center justify-center gap-2 bg-ink px-4 py-1">
          <AppIcon name="cloud-offline-outline" size={16} color={palette.card} />
          <AppText variant="label" limitScaling className="text-card">
            Offline
          </AppText>
          <AppText variant="note" limitScaling className="shrink text-card">
            Showing your last results
          </AppText>
        </Box>
      )}
      {campus && (
        <AppText variant="tiny" limitScaling className="bg-accentTint px-4 py-0.5 text-center text-accent">
          Sample data: these restaurants are made up
        </AppText>
      )}
    </>
  );
}
