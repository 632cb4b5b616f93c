import { getArticle } from "@store-stamp/contract/menu/menuEndpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import PostForm from "@/components/menu-editor/PostForm";
import { useFirstFresh } from "@/components/menu-editor/useFirstFresh";
import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** `id` is a post's, or `new`. */
export default function PostRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const params = { storeId: useOwnStoreId(), id };
  const query = useApiQuery(getArticle, id === "new" ? null : { params });
  const post = useFirstFresh(query);
  if (post || id === "new") return <PostForm post={post} />;
  return (
    <Screen header={<BackHeader title={t("menu.posts.edit")} fallback="/staff/posts" />}>
      <QueryState query={{ ...query, data: undefined }} />
    </Screen>
  );
}
