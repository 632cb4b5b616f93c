import { photoPath } from "@store-stamp/contract/photos/endpoints";
import type { PhotoSize } from "@store-stamp/contract/photos/photo";
import { View } from "react-native";

import Icon, { type IconName } from "@/components/ui/Icon";
import { serverAddress } from "@/services/api/serverAddress";

import PhotoImage from "./PhotoImage";

interface PhotoProps {
  id: string | null | undefined;
  /** Its size and corners, such as `h-20 w-20 rounded-2xl`. */
  className: string;
  size?: PhotoSize;
  /** What a screen reader says. Leave it out when the text beside the photo says it all. */
  label?: string;
  /** Shows while it loads, and where there is no photo. */
  icon?: IconName;
  /** Uncropped. */
  whole?: boolean;
}

export default function Photo({
  id,
  className,
  size = "thumbnail",
  label,
  whole,
  icon = "image-outline",
}: PhotoProps) {
  return (
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
      className={`items-center justify-center overflow-hidden bg-fill ${className}`}
    >
      <Icon name={icon} size={24} color="faint" />
      {id ? <PhotoImage uri={serverAddress + photoPath(id, size)} whole={whole} /> : null}
    </View>
  );
}
