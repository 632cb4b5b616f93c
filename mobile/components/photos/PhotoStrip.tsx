import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Sheet from "@/components/ui/Sheet";
import Touchable from "@/components/ui/Touchable";

import Photo from "./Photo";

interface PhotoStripProps {
  photoIds: string[];
  /** A store's own photos, and not a review's. */
  large?: boolean;
}

/** Photos side by side, which scroll when there are more than fit. */
export default function PhotoStrip({ photoIds, large }: PhotoStripProps) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const nameOf = (id: string) => t("photos.numbered", { number: photoIds.indexOf(id) + 1 });
  if (photoIds.length === 0) return null;
  const look = large
    ? `h-52 rounded-3xl ${photoIds.length === 1 ? "" : "w-72"}`
    : "h-28 w-28 rounded-2xl";
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-2"
      >
        {photoIds.map((id) => (
          <Touchable
            key={id}
            onPress={() => setOpenId(id)}
            className={large && photoIds.length === 1 ? "grow" : ""}
          >
            <Photo
              id={id}
              size={large ? "full" : "thumbnail"}
              label={nameOf(id)}
              className={look}
            />
          </Touchable>
        ))}
      </ScrollView>
      {openId && photoIds.includes(openId) && (
        <Sheet open title={nameOf(openId)} onClose={() => setOpenId(null)}>
          <Photo
            whole
            id={openId}
            size="full"
            label={nameOf(openId)}
            className="aspect-square w-full rounded-2xl"
          />
        </Sheet>
      )}
    </View>
  );
}
