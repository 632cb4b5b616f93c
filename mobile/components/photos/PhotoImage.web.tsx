import type { PhotoImageProps } from "./PhotoImage";

/** The browser caches and decodes by itself, which keeps expo-image out of the download. */
export default function PhotoImage({ uri, whole }: PhotoImageProps) {
  return (
    <img
      // A recycled row would otherwise show its last photo until the new one arrives.
      key={uri}
      src={uri}
      alt=""
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={({ currentTarget }) => (currentTarget.style.visibility = "hidden")}
      className={`absolute inset-0 h-full w-full ${whole ? "object-contain" : "object-cover"}`}
    />
  );
}
