import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { formatDistance } from "@/utils/format";

import Coastline from "./Coastline";
import {
  gatherPins,
  type MapProps,
  type MapView,
  metersPerDegree,
  type Pin,
  pointIn,
  type Size,
  viewFitting,
} from "./mapView";
import PinMark from "./PinMark";

/** With no streets to show, a picture needs some coast in it to say where a store is. */
const pictureDegrees = 0.6;
const closestDegrees = 0.002;
const scaleBarWidth = 48;

const centredOn = ({ x, y }: { x: number; y: number }) => ({ left: x - 22, top: y - 22 });
const pinBox = "absolute h-11 w-11 items-center justify-center";

/** Pins on Korea's outline, for where there is no street map. A gathered pin zooms in when pressed. */
export default function OutlineMap({ pins, here, selectedIds = [], onSelect }: MapProps) {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size>();
  const [zoomedIds, setZoomedIds] = useState<string[]>([]);
  const zoomed = pins.filter((pin) => zoomedIds.includes(pin.id));

  function choose(group: Pin[]) {
    const ids = group.map((pin) => pin.id);
    if (ids.length > 1) setZoomedIds(ids);
    onSelect?.(ids);
  }

  const draw = (view: MapView) => (
    <>
      <Coastline view={view} />
      {here && (
        <View className={pinBox} style={centredOn(pointIn(view, here))}>
          <View
            accessible
            role="img"
            aria-label={t("directory.map.here")}
            className="h-4 w-4 rounded-full border-2 border-surface bg-warn-bright"
          />
        </View>
      )}
      {gatherPins(view, pins).map((group) => {
        const [{ id, name }, ...others] = group.pins;
        const selected = selectedIds.includes(id);
        const mark = <PinMark count={group.pins.length} selected={selected} />;
        const label = others.length
          ? t("directory.map.group", { name, count: others.length })
          : name;
        const box = { className: pinBox, style: centredOn(group), "aria-label": label };
        return onSelect ? (
          <Touchable key={id} {...box} aria-expanded={selected} onPress={() => choose(group.pins)}>
            {mark}
            {others.length === 0 && (
              <View pointerEvents="none" className="absolute top-10 w-24">
                <Text variant="tag" numberOfLines={1} className="text-center">
                  {name}
                </Text>
              </View>
            )}
          </Touchable>
        ) : (
          <View key={id} {...box} accessible role="img">
            {mark}
          </View>
        );
      })}
      <View
        pointerEvents="none"
        className="absolute inset-x-4 bottom-2 flex-row items-end justify-between"
      >
        <View aria-hidden>
          <Text variant="plain" color="muted" className="text-xs">
            {formatDistance((scaleBarWidth / view.scale) * metersPerDegree)}
          </Text>
          <View className="h-1 border-x border-b border-muted" style={{ width: scaleBarWidth }} />
        </View>
        <Text variant="plain" color="muted" className="text-xs">
          {t("directory.map.credit")}
        </Text>
      </View>
    </>
  );

  return (
    <View className="flex-1 bg-fill" onLayout={({ nativeEvent: { layout } }) => setSize(layout)}>
      {size &&
        draw(
          viewFitting(
            zoomed.length ? zoomed : pins,
            size,
            onSelect && pins.length > 1 ? closestDegrees : pictureDegrees,
          ),
        )}
      {zoomed.length > 0 && (
        <View className="absolute right-2 top-2">
          <IconButton
            icon="contract-outline"
            label={t("directory.map.showAll")}
            onPress={() => setZoomedIds([])}
          />
        </View>
      )}
    </View>
  );
}
