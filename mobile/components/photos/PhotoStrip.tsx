import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Photo from "./Photo";

interface PhotoStripProps {
  photoIds: string[];
  /** A store's own photos, and not a review's. */
  large?: boolean;
}

/** Photos side by side, which scroll when there are more than fit. */
export default function PhotoStrip({ photoIds, large }: PhotoStripProps) {
  const { t } = useTranslation();
  if (photoIds.length === 0) return null;
  const look = large
    ? `h-52 rounded-3xl ${photoIds.length === 1 ? "grow" : "w-72"}`
    : "h-28 w-28 rounded-2xl";
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-2"
      >
        {photoIds.map((id, index) => (
          <Photo
            key={id}
            id={id}
            size={large ? "full" : "thumbnail"}
            label={t("photos.numbered", { number: index + 1 })}
            className={look}
          />
        ))}
      </ScrollView>
    </View>
  );
}
