import { listNotices, markNoticesRead } from "@store-stamp/contract/notices/endpoints";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiPages } from "@/hooks/api/useApiPages";

import NoticeRow from "./NoticeRow";

export default function NoticeList() {
  const { t } = useTranslation();
  const notices = useApiPages(listNotices, {});

  // Seeing them marks them read, but they go on looking new until the screen is left.
  const [seenNow, setSeenNow] = useState<string[]>([]);
  const unread = notices.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  const { mutate: markRead } = useApiMutation(markNoticesRead, {
    background: true,
    onSuccess: () => setSeenNow([...seenNow, ...unread]),
  });
  const [throughId] = unread;
  useEffect(() => {
    if (throughId) markRead({ body: { throughId } });
  }, [throughId, markRead]);

  return (
    <PagedList
      inCard
      query={notices}
      renderItem={(notice) => (
        <NoticeRow notice={notice} isNew={!notice.read || seenNow.includes(notice.id)} />
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t("notices.empty")}
          message={t("notices.emptyHelp")}
        />
      }
    />
  );
}
