import { useLocalSearchParams } from "expo-router";

import CustomerDetail from "@/components/customers/CustomerDetail";

export default function StaffCustomerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CustomerDetail customerId={id} />;
}
