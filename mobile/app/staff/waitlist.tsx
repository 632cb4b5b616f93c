import StaffScreen from "@/components/staff/StaffScreen";

export default function StaffWaitlistRoute() {
  return <StaffScreen section="waitlist" />;
}
