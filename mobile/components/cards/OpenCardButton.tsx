import { getCard } from "@store-stamp/contract/loyalty/cardEndpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useHasNoTexts } from "@/hooks/api/useServerInfo";
import { useUser } from "@/store/session";

interface OpenCardButtonProps {
  id: string;
}

/** From a card's link to the card itself. It must ask as the signed-in user, and not as the link. */
export default function OpenCardButton({ id }: OpenCardButtonProps) {
  const { t } = useTranslation();
  const user = useUser();
  const { error } = useApiQuery(getCard, user && { params: { id } });
  if (useHasNoTexts() && !user)
    return <Banner tone="neutral" message={t("cards.link.atCounter")} />;
  if (error?.code === "not_found")
    return <Banner tone="neutral" message={t("cards.link.someoneElses")} />;
  return (
    <Button
      label={t(user ? "cards.link.open" : "cards.link.signIn")}
      onPress={() => router.push(`/cards/${id}`)}
    />
  );
}
