import Constants from "expo-constants";
import { Platform } from "react-native";

import type { MapProps } from "./mapView";
import OutlineMap from "./OutlineMap";
import StreetMap from "./StreetMap";

/** Fills its parent. Android's street map crashes in a build made without the operator's key. */
export default function StoreMap(props: MapProps) {
  const hasStreets = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapsKey;
  return hasStreets ? <StreetMap {...props} /> : <OutlineMap {...props} />;
}
