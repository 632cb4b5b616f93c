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

import EditScreen from "@/components/form/EditScreen";
import FormTextField from "@/components/form/FormTextField";
import PhotoField from "@/components/photos/PhotoField";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";

import RatingSelector from "./RatingSelector";

interface ReviewFormProps {
  storeId: string;
  /** Left out for a new one. */
  review?: Review;
}

export default function ReviewForm({ storeId, review }: ReviewFormProps) {
  const { t } = useTranslation();
  const store = useApiQuery(getStore, { params: { storeId } }).data;
  const edit = useEditForm({
    ...{ schema: reviewInput, saved: review, label: store?.name },
    labels: { rating: t("reviews.rating"), text: t("reviews.text"), photos: t("reviews.photos") },
    change: { endpoint: editReview, input: (body, { id }) => ({ params: { id }, body }) },
    add: {
      endpoint: writeReview,
      blank: { rating: 0, text: "", photos: [] },
      input: (values) => ({ body: { ...values, storeId } }),
    },
  });
  const { control } = edit;
  const rating = useFormField({ control, name: "rating" });
  const photos = useFormField({ control, name: "photos" });
  const draft = useWatch({ control });
  const [uploading, setUploading] = useState(false);
  const deletion = useApiMutation(deleteReview);

  return (
    <EditScreen
      title={t(review ? "reviews.edit" : "reviews.write")}
      list={`/store/${storeId}`}
      edit={edit}
      saveLabel={review ? undefined : t("reviews.post")}
      uploading={uploading}
      removal={
        review && {
          label: t("reviews.delete"),
          question: t("reviews.deleteTitle"),
          help: t("reviews.deleteHelp"),
          write: deletion,
          onConfirm: () => deletion.mutate({ params: { id: review.id } }),
        }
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
    </EditScreen>
  );
}
