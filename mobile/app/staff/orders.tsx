import StaffScreen from "@/components/staff/StaffScreen";

export default function StaffOrdersRoute() {
  return <StaffScreen section="orders" />;
}
