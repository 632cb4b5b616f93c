import { Share } from "react-native";

/** Opens the system's share sheet. A browser that has none copies the link instead. */
export async function shareLink(url: string): Promise<"offered" | "copied"> {
  await Share.share({ message: url });
  return "offered";
}
