import { Switch } from "react-native";

import { palette } from "@/config";

import { AppText } from "./AppText";
import { Box } from "./Box";

interface SwitchRowProps {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  return (
    <Box className="flex-row items-center gap-4">
      <Box className="flex-1">
        <AppText variant="label">{label}</AppText>
        <AppText variant="note">{detail}</AppText>
      </Box>
      <Switch
        accessibilityLabel={label}
        value={value}
        trackColor={{ false: palette.muted, true: palette.action }}
        onValueChange={(on) => void onChange(on)}
      />
    </Box>
  );
}
