import { storeScreenPath } from "@store-stamp/contract/stores/directoryEndpoints";
import type { Store } from "@store-stamp/contract/stores/store";
import { hasHours, openStateWords, servicesOffered } from "@store-stamp/contract/stores/wording";
import { router } from "expo-router";
import { View } from "react-native";

import Photo from "@/components/photos/Photo";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { categoryIcon } from "@/utils/categoryIcon";
import { formatDistance } from "@/utils/format";

import RatingLabel from "./RatingLabel";

interface StoreRowProps {
  store: Store & { distanceMeters?: number | null };
}

export default function StoreRow({ store }: StoreRowProps) {
  const language = useLanguage();
  const { category, region, distanceMeters, openState } = store;
  const where = typeof distanceMeters === "number" ? formatDistance(distanceMeters) : region;
  const about = [category, where].filter(Boolean).join(" · ");
  return (
    <Touchable
      onPress={() => router.push(storeScreenPath(store.id))}
      className="flex-row items-center gap-3 py-3"
    >
      <Photo
        id={store.photos[0]}
        icon={categoryIcon(category)}
        className="h-[72px] w-[72px] rounded-2xl"
      />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {store.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <RatingLabel store={store} />
          {about ? (
            <Text variant="caption" numberOfLines={2} className="shrink">
              {about}
            </Text>
          ) : null}
        </View>
        <Text variant="caption">
          {hasHours(store) && (
            <Text variant="label" color={openState === "open" ? "brand" : "muted"}>
              {`${openStateWords[openState][language]}\u2002`}
            </Text>
          )}
          {servicesOffered(store.services, language).join(" · ")}
        </Text>
      </View>
    </Touchable>
  );
}
