import CustomerList from "@/components/customers/CustomerList";
import StaffScreen from "@/components/staff/StaffScreen";

export default function StaffCustomersRoute() {
  return (
    <StaffScreen section="customers" scroll={false}>
      <CustomerList />
    </StaffScreen>
  );
}
