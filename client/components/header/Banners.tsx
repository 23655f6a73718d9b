import { View } from "react-native";

import { palette } from "@/config";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useConnection } from "@/stores/connection";

import { Glyph } from "../bases/Glyph";
import { Words } from "../bases/Words";

export function Banners() {
  const isOffline = useConnection(({ unreachable, slowCalls }) => unreachable || slowCalls > 0);
  const campus = useAppSettings().data?.demoCampus;
  return (
    <>
      {isOffline && (
        <View role="alert" className="flex-row items-center justify-center gap-2 bg-ink px-4 py-1">
          <Glyph name="cloud-offline-outline" size={16} color={palette.card} />
          <Words look="label" isCapped className="text-card">
            Offline
          </Words>
          <Words look="note" isCapped className="shrink text-card">
            Showing your last results
          </Words>
        </View>
      )}
      {campus && (
        <Words look="tiny" isCapped className="bg-accentTint px-4 py-0.5 text-center text-accent">
          Sample data: these restaurants are made up
        </Words>
      )}
    </>
  );
}
