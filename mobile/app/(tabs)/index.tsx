import RecommendedCoupons from "@/components/coupons/RecommendedCoupons";
import DemoCard from "@/components/demo/DemoCard";
import CardsPreview from "@/components/home/CardsPreview";
import EditorModeCard from "@/components/home/EditorModeCard";
import EditorPicksPreview from "@/components/home/EditorPicksPreview";
import NearbyStores from "@/components/home/NearbyStores";
import StaffModeCard from "@/components/home/StaffModeCard";
import WelcomeHeader from "@/components/home/WelcomeHeader";
import ActiveOrders from "@/components/orders/ActiveOrders";
import TroubleBanner from "@/components/owner/TroubleBanner";
import Screen from "@/components/ui/Screen";
import ActiveWaits from "@/components/waitlist/ActiveWaits";
import { adSlot } from "@/services/ads/adSlot";
import { useUser } from "@/store/session";

export default function HomeRoute() {
  const isGuest = useUser() === null;
  return (
    <Screen>
      <WelcomeHeader />
      <TroubleBanner />
      <ActiveWaits />
      {isGuest && <DemoCard />}
      <ActiveOrders />
      <StaffModeCard />
      <EditorModeCard />
      <CardsPreview />
      <RecommendedCoupons />
      <adSlot.Banner />
      <NearbyStores />
      <EditorPicksPreview />
    </Screen>
  );
}
