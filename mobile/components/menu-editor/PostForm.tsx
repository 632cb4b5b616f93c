import { type Article, postDetails } from "@store-stamp/contract/menu/content";
import { addPost, changePost, removePost } from "@store-stamp/contract/menu/menuEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import EditScreen from "@/components/form/EditScreen";
import FormTextField from "@/components/form/FormTextField";
import Card from "@/components/ui/Card";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useOwnStoreId } from "@/store/session";

import SinglePhotoField from "./SinglePhotoField";

interface PostFormProps {
  /** Left out for a new post. */
  post?: Article;
}

export default function PostForm({ post }: PostFormProps) {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const labels = {
    title: t("menu.posts.title"),
    body: t("menu.posts.body"),
    photo: t("menu.editor.photo"),
  };
  const edit = useEditForm({
    ...{ schema: postDetails, labels, saved: post, label: post?.title },
    change: { endpoint: changePost, input: (body, { id }) => ({ params: { id }, body }) },
    add: {
      endpoint: addPost,
      blank: { title: "", body: "", photo: null },
      input: (body) => ({ params: { storeId }, body }),
    },
  });
  const { control } = edit;
  const [uploading, setUploading] = useState(false);
  const remove = useApiMutation(removePost, { label: post?.title });
  return (
    <EditScreen
      title={t(post ? "menu.posts.edit" : "menu.posts.add")}
      list="/staff/posts"
      edit={edit}
      uploading={uploading}
      removal={
        post && {
          label: t("menu.posts.remove"),
          help: t("menu.posts.removeHelp"),
          write: remove,
          onConfirm: () => remove.mutate({ params: { id: post.id } }),
        }
      }
    >
      <Card>
        <FormTextField control={control} name="title" label={labels.title} />
        <FormTextField
          multiline
          numberOfLines={8}
          control={control}
          name="body"
          label={labels.body}
        />
        <SinglePhotoField control={control} name="photo" onUploading={setUploading} />
      </Card>
    </EditScreen>
  );
}
