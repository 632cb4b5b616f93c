import OrderQueue from "@/components/orders/OrderQueue";
import StaffScreen from "@/components/staff/StaffScreen";

export default function StaffOrdersRoute() {
  return (
    <StaffScreen section="orders" scroll={false}>
      <OrderQueue />
    </StaffScreen>
  );
}
