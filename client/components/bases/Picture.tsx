import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export interface PictureProps {
  source: { uri: string; headers?: Record<string, string> };
  label: string;
}

/** Covers its parent. Until it has loaded, and if it fails, what lies behind it shows. */
export function Picture({ source, label }: PictureProps) {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessibilityLabel={label}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
