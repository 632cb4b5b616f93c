import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { type PhotoSource, pickPhotos, uploadPicked } from "@/services/photoPicker";

import Photo from "./Photo";

const sourceIcons = { camera: "camera-outline", gallery: "images-outline" } as const;

interface PhotoFieldProps {
  label: string;
  /** Photo ids. Each photo is uploaded as soon as it is chosen. */
  value: string[];
  onChange: (photoIds: string[]) => void;
  /** With 1, a new photo replaces the old. */
  max: number;
  error?: string;
  /** Keep the form's Save button disabled while this says true. */
  onUploading?: (uploading: boolean) => void;
}

export default function PhotoField({
  label,
  value,
  onChange,
  max,
  error,
  onUploading,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const [uploadingFrom, setUploadingFrom] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<string>();
  const kept = max === 1 ? [] : value;
  const room = max - kept.length;

  function moveForward(id: string, index: number) {
    const others = value.filter((other) => other !== id);
    onChange([...others.slice(0, index - 1), id, ...others.slice(index - 1)]);
  }

  async function add(source: PhotoSource) {
    setProblem(undefined);
    const explain = (failure: Error) => setProblem(failure.message);
    const picked = (await pickPhotos(source, room).catch(explain)) ?? [];
    if (picked.length > room) setProblem(t("photos.tooMany", { count: max }));

    setUploadingFrom(source);
    onUploading?.(true);
    let photoIds = kept;
    for (const asset of picked.slice(0, room)) {
      const id = await uploadPicked(asset).catch(explain);
      if (!id) continue;
      photoIds = [...photoIds, id];
      onChange(photoIds);
    }
    setUploadingFrom(null);
    onUploading?.(false);
  }

  return (
    <View role="group" aria-label={label} className="gap-2">
      <View className="flex-row justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {max > 1 && <Text variant="caption">{`${value.length}/${max}`}</Text>}
      </View>
      {value.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {value.map((id, index) => (
            <View key={id}>
              <Photo
                id={id}
                label={t("photos.numbered", { number: index + 1 })}
                className="h-[88px] w-[88px] rounded-2xl"
              />
              <Touchable
                aria-label={t("photos.remove", { number: index + 1 })}
                disabled={uploadingFrom !== null}
                onPress={() => onChange(value.filter((other) => other !== id))}
                className="absolute right-0 top-0 items-end p-1"
              >
                <View className="rounded-full bg-ink p-1">
                  <Icon name="close" size={16} color="surface" />
                </View>
              </Touchable>
              {index > 0 && (
                <Touchable
                  aria-label={t("photos.moveForward", { number: index + 1 })}
                  disabled={uploadingFrom !== null}
                  onPress={() => moveForward(id, index)}
                  className="absolute bottom-0 left-0 items-start justify-end p-1"
                >
                  <View className="rounded-full bg-ink p-1">
                    <Icon name="arrow-back" size={16} color="surface" />
                  </View>
                </Touchable>
              )}
            </View>
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {(["camera", "gallery"] as const).map((source) => (
          <Button
            key={source}
            variant="secondary"
            size="small"
            className="grow"
            icon={sourceIcons[source]}
            label={t(`photos.${source}`)}
            loading={uploadingFrom === source}
            disabled={room <= 0 || (uploadingFrom !== null && uploadingFrom !== source)}
            onPress={() => void add(source)}
          />
        ))}
      </View>
      <Banner tone="danger" message={problem ?? error} />
    </View>
  );
}
