import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export interface PhotoImageProps {
  uri: string;
  /** Fits inside its parent, uncropped. */
  whole?: boolean;
}

/** Covers its parent once it has loaded. */
export default function PhotoImage({ uri, whole }: PhotoImageProps) {
  return (
    <Image
      source={{ uri }}
      contentFit={whole ? "contain" : "cover"}
      recyclingKey={uri}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
