import LockedScreen from "@/components/locked/LockedScreen";

export default function LockedEarnRoute() {
  return <LockedScreen />;
}
