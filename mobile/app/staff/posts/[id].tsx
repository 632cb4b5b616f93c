import { getArticle } from "@store-stamp/contract/menu/menuEndpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import PostForm from "@/components/menu-editor/PostForm";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** `id` is a post's, or `new`. */
export default function PostRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const params = { storeId: useOwnStoreId(), id };
  const query = useApiQuery(getArticle, id === "new" ? null : { params });
  if (id === "new") return <PostForm />;
  return (
    <FormLoader query={query} title={t("menu.posts.edit")} fallback="/staff/posts">
      {(post) => <PostForm post={post} />}
    </FormLoader>
  );
}
