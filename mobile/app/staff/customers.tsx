import StaffScreen from "@/components/staff/StaffScreen";

export default function StaffCustomersRoute() {
  return <StaffScreen section="customers" />;
}
