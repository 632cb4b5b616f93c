import { listPosts } from "@store-stamp/contract/menu/menuEndpoints";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ArticleRow from "@/components/menu/ArticleRow";
import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import Screen from "@/components/ui/Screen";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useOwnStoreId } from "@/store/session";
import { formatDay } from "@/utils/format";

export default function PostsRoute() {
  const { t } = useTranslation();
  const query = useApiPages(listPosts, { params: { storeId: useOwnStoreId() } });
  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t("menu.kinds.post")} fallback="/staff/store" />}
      footer={
        <Button
          icon="add"
          label={t("menu.posts.add")}
          onPress={() => router.push("/staff/posts/new")}
        />
      }
    >
      <PagedList
        inCard
        query={query}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title={t("menu.posts.empty")}
            message={t("menu.posts.emptyHelp")}
          />
        }
        renderItem={(post) => (
          <ArticleRow
            article={post}
            label={formatDay(seoulDay(post.createdAt))}
            onOpen={() => router.push(`/staff/posts/${post.id}`)}
          />
        )}
      />
    </Screen>
  );
}
