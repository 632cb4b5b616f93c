import { type Article, postDetails } from "@store-stamp/contract/menu/content";
import { addPost, changePost, removePost } from "@store-stamp/contract/menu/menuEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import Card from "@/components/ui/Card";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

import FormFrame from "./FormFrame";
import SinglePhotoField from "./SinglePhotoField";

interface PostFormProps {
  /** Left out for a new post. */
  post?: Article;
}

export default function PostForm({ post }: PostFormProps) {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const { control, handleSubmit, formState } = useSchemaForm(
    postDetails,
    post ?? { title: "", body: "", photo: null },
  );
  const { isDirty, errors } = formState;
  const [uploading, setUploading] = useState(false);
  const add = useApiMutation(addPost);
  const change = useApiMutation(changePost);
  const remove = useApiMutation(removePost);
  return (
    <FormFrame
      title={t(post ? "menu.posts.edit" : "menu.posts.add")}
      list="/staff/posts"
      form={{ isDirty, errors }}
      uploading={uploading}
      save={post ? change : add}
      onSave={handleSubmit((body) =>
        post
          ? change.mutate({ params: { id: post.id }, body })
          : add.mutate({ params: { storeId }, body }),
      )}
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
        <FormTextField control={control} name="title" label={t("menu.posts.title")} />
        <FormTextField
          multiline
          numberOfLines={8}
          control={control}
          name="body"
          label={t("menu.posts.body")}
        />
        <SinglePhotoField control={control} name="photo" onUploading={setUploading} />
      </Card>
    </FormFrame>
  );
}
