import Banner from "@/components/ui/Banner";
import type { Cart } from "@/hooks/menu/useCart";
import { dismissProblems, useCarts } from "@/store/carts";

interface CartProblemsProps {
  cart: Cart;
}

/** Says which changes were not made, and why. */
export default function CartProblems({ cart }: CartProblemsProps) {
  const problems = useCarts((carts) => carts.problems[cart.id]);
  return (
    <Banner
      tone="danger"
      message={problems?.join("\n")}
      onDismiss={() => dismissProblems(cart.id)}
    />
  );
}
