import { getReviewChance } from "@store-stamp/contract/reviews/endpoints";
import { reviewRefusals } from "@store-stamp/contract/reviews/refusals";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSignIn } from "@/hooks/auth/useSignIn";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useUser } from "@/store/session";

interface WriteReviewButtonProps {
  storeId: string;
}

/** Enabled after a visit. Until then it says why not, in the words that the server would. */
export default function WriteReviewButton({ storeId }: WriteReviewButtonProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const user = useUser();
  const signIn = useSignIn();
  const { data, error } = useApiQuery(getReviewChance, user && { params: { storeId } });
  const chance = user ? data?.chance : "no_visit";
  const reason = chance && chance !== "open" && reviewRefusals[chance]().text[language];

  return (
    <View className="gap-2">
      <Button
        variant="secondary"
        size="medium"
        icon="create-outline"
        label={t("reviews.write")}
        disabled={chance !== "open"}
        onPress={() => router.push(`/store/${storeId}/review`)}
      />
      {(reason || error) && (
        <Text variant="caption" className="text-center">
          {reason || error?.message}
        </Text>
      )}
      {!user && <Button variant="ghost" size="small" label={t("common.signIn")} onPress={signIn} />}
    </View>
  );
}
