import { useEffect, useMemo, useRef } from "react";
import MapView, { Marker } from "react-native-maps";

import { colors } from "@/constants/colors";

import { boundsOf, type MapProps } from "./mapView";

const closestDegrees = 0.004;
const margin = 1.4;

/** Apple's map on iOS, and Google's on Android. */
export default function StreetMap({ pins, here, onSelect }: MapProps) {
  const map = useRef<MapView>(null);
  const { lat, lng, latSpan, lngSpan } = boundsOf(pins, closestDegrees);
  const region = useMemo(
    () => ({
      latitude: lat,
      longitude: lng,
      latitudeDelta: Math.min(latSpan * margin, 170),
      longitudeDelta: Math.min(lngSpan * margin, 350),
    }),
    [lat, lng, latSpan, lngSpan],
  );
  const isPicture = !onSelect;
  // Moved only when the pins change, so that it stays where the user has dragged it.
  useEffect(() => map.current?.animateToRegion(region), [region]);

  return (
    <MapView
      ref={map}
      style={{ flex: 1 }}
      initialRegion={region}
      showsUserLocation={Boolean(here)}
      scrollEnabled={!isPicture}
      zoomEnabled={!isPicture}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          title={pin.name}
          pinColor={colors["brand-bright"]}
          onPress={() =>
            onSelect?.(
              pins
                .filter((other) => other.lat === pin.lat && other.lng === pin.lng)
                .map(({ id }) => id),
            )
          }
        />
      ))}
    </MapView>
  );
}
