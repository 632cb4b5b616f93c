import StaffScreen from "@/components/staff/StaffScreen";

export default function StaffEarnRoute() {
  return <StaffScreen section="earn" />;
}
