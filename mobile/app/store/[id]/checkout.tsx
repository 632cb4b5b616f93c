import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Checkout from "@/components/checkout/Checkout";
import SignInPrompt from "@/components/navigation/SignInPrompt";
import BackHeader from "@/components/ui/BackHeader";
import Screen from "@/components/ui/Screen";
import { useUser } from "@/store/session";

export default function CheckoutRoute() {
  const { t } = useTranslation();
  const { id, waitId } = useLocalSearchParams<{ id: string; waitId?: string }>();
  if (useUser()) return <Checkout storeId={id} waitId={waitId} />;
  return (
    <Screen header={<BackHeader title={t("orders.checkout.title")} />}>
      <SignInPrompt message={t(`orders.checkout.${waitId ? "signInForWait" : "signIn"}`)} />
    </Screen>
  );
}
