import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export interface PhotoImageProps {
  uri: string;
}

/** Covers its parent once it has loaded. */
export default function PhotoImage({ uri }: PhotoImageProps) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
