import { groupDigits } from "@store-stamp/contract/language";
import { deleteReview, editReview, writeReview } from "@store-stamp/contract/reviews/endpoints";
import {
  maxReviewPhotos,
  type Review,
  reviewInput,
  reviewLength,
} from "@store-stamp/contract/reviews/review";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import DiscardGuard from "@/components/form/DiscardGuard";
import FormTextField from "@/components/form/FormTextField";
import PhotoField from "@/components/photos/PhotoField";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { goBack } from "@/utils/goBack";

import RatingSelector from "./RatingSelector";

interface ReviewFormProps {
  storeId: string;
  /** Left out for a new one. */
  review?: Review;
}

export default function ReviewForm({ storeId, review }: ReviewFormProps) {
  const { t } = useTranslation();
  const store = useApiQuery(getStore, { params: { storeId } }).data;
  const { control, handleSubmit, formState } = useSchemaForm(
    reviewInput,
    review ?? { rating: 0, text: "", photos: [] },
  );
  const rating = useFormField({ control, name: "rating" });
  const photos = useFormField({ control, name: "photos" });
  const draft = useWatch({ control });
  const [uploading, setUploading] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const storeScreen = `/store/${storeId}` as const;
  const leaveWhenDone = { onSuccess: () => goBack(storeScreen) };
  const write = useApiMutation(writeReview, leaveWhenDone);
  const edit = useApiMutation(editReview, leaveWhenDone);
  const deletion = useApiMutation(deleteReview, leaveWhenDone);
  const save = review ? edit : write;
  const submit = handleSubmit((body) =>
    review
      ? edit.mutate({ params: { id: review.id }, body })
      : write.mutate({ body: { ...body, storeId } }),
  );

  return (
    <Screen
      header={
        <BackHeader title={t(review ? "reviews.edit" : "reviews.write")} fallback={storeScreen} />
      }
      footer={
        <>
          <Banner tone="danger" message={save.error?.message} />
          <Button
            label={t(review ? "common.save" : "reviews.post")}
            loading={save.isPending}
            disabled={uploading}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        {store && (
          <Text variant="large" className="text-center">
            {store.name}
          </Text>
        )}
        <RatingSelector
          value={draft.rating ?? 0}
          onChange={rating.onChange}
          missing={Boolean(rating.error)}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="text"
          multiline
          label={t("reviews.text")}
          hint={t("reviews.textHint", {
            least: reviewLength.least,
            most: groupDigits(reviewLength.most),
            length: groupDigits(draft.text?.length ?? 0),
          })}
        />
        <PhotoField
          label={t("reviews.photos")}
          max={maxReviewPhotos}
          value={draft.photos ?? []}
          error={photos.error}
          onChange={photos.onChange}
          onUploading={setUploading}
        />
      </Card>
      <Text variant="caption" className="text-center">
        {t("reviews.anonymous")}
      </Text>
      {review && (
        <>
          <Button
            variant="danger"
            size="medium"
            label={t("reviews.delete")}
            onPress={() => setDeleting(true)}
          />
          <ConfirmSheet
            destructive
            open={deleting}
            title={t("reviews.deleteTitle")}
            message={t("reviews.deleteHelp")}
            confirmLabel={t("common.delete")}
            loading={deletion.isPending}
            error={deletion.error?.message}
            onConfirm={() => deletion.mutate({ params: { id: review.id } })}
            onClose={() => setDeleting(false)}
          />
        </>
      )}
      <DiscardGuard when={formState.isDirty && !deleting && (save.isIdle || save.isError)} />
    </Screen>
  );
}
