import type { NoticeKind } from "@store-stamp/contract/notices/notice";
import type { Href } from "expo-router";

import type { IconName } from "@/components/ui/Icon";

/** Each kind's icon, and the screen of the thing that a notice is about. */
export const noticeKinds: Record<NoticeKind, { icon: IconName; href: (id: string) => Href }> = {
  earn: { icon: "albums-outline", href: (id) => `/cards/${id}` },
  wait: { icon: "time-outline", href: (id) => `/wait/${id}` },
  order: { icon: "receipt-outline", href: (id) => `/orders/${id}` },
};
