import PairScreen from "@/components/devices/PairScreen";
import { useFragmentToken } from "@/hooks/auth/useFragmentToken";

export default function PairRoute() {
  const scanned = useFragmentToken();
  return <PairScreen key={scanned} scanned={scanned} />;
}
