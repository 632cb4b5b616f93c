import CouponForm from "@/components/coupons/CouponForm";

export default function NewCouponRoute() {
  return <CouponForm />;
}
