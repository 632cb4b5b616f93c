import StaffScreen from "@/components/staff/StaffScreen";
import StoreTools from "@/components/staff/StoreTools";

export default function StaffStoreRoute() {
  return (
    <StaffScreen section="store">
      <StoreTools />
    </StaffScreen>
  );
}
