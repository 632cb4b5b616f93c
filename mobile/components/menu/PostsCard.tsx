import type { Post } from "@store-stamp/contract/menu/content";
import { listPosts } from "@store-stamp/contract/menu/menuEndpoints";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import MoreButton from "@/components/ui/MoreButton";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import { useApiPages } from "@/hooks/api/useApiPages";
import { formatDay } from "@/utils/format";

import ArticleRow from "./ArticleRow";
import ArticleSheet from "./ArticleSheet";

interface PostsCardProps {
  storeId: string;
}

/** A store screen's posts. A store with none gets no card. */
export default function PostsCard({ storeId }: PostsCardProps) {
  const { t } = useTranslation();
  const query = useApiPages(listPosts, { params: { storeId }, query: { limit: 3 } });
  const [open, setOpen] = useState<Post>();
  if (query.isPending || query.data?.length === 0) return null;
  return (
    <>
      <QueryState compact query={query}>
        {(posts) => (
          <RowsCard title={t("menu.kinds.post")}>
            {posts.map((post) => (
              <ArticleRow
                key={post.id}
                article={post}
                label={formatDay(seoulDay(post.createdAt))}
                onOpen={() => setOpen(post)}
              />
            ))}
            <MoreButton query={query} />
          </RowsCard>
        )}
      </QueryState>
      {open && (
        <ArticleSheet
          storeId={storeId}
          article={{ ...open, kind: "post" }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
