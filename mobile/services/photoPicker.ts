import { uploadPhoto } from "@store-stamp/contract/photos/endpoints";
import { photoRefusals } from "@store-stamp/contract/photos/refusals";
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import { callApi } from "./api/client";
import { currentLanguage, i18n } from "./i18n";

export type PhotoSource = "camera" | "gallery";

// An iPhone then hands over JPEG in place of HEIC, which the server cannot read.
const options: ImagePickerOptions = {
  mediaTypes: "images",
  quality: 0.9,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** What the user chose, which in a browser can be more than `most`. An error is fit to show. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<ImagePickerAsset[]> {
  // The system's gallery hands over only what is chosen, and needs no permission.
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    throw new Error(i18n.t("photos.cameraDenied"));
  }
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const several = {
    allowsMultipleSelection: source === "gallery" && most > 1,
    selectionLimit: most,
  };
  const { assets } = await launch({ ...options, ...several }).catch(() => {
    throw new Error(photoRefusals.not_a_picture().text[currentLanguage()]);
  });
  return assets ?? [];
}

/** Gives the photo's id. An error is fit to show. */
export async function uploadPicked(asset: ImagePickerAsset): Promise<string> {
  if ((asset.fileSize ?? 0) > uploadPhoto.upload.maxBytes) {
    throw new Error(photoRefusals.photo_too_large().text[currentLanguage()]);
  }
  const file = asset.file ?? {
    uri: asset.uri,
    name: "photo",
    type: asset.mimeType ?? "image/jpeg",
  };
  return (await callApi(uploadPhoto, { file })).id;
}
