import DisplayBoard from "@/components/display/DisplayBoard";

export default function PairedDisplayRoute() {
  return <DisplayBoard />;
}
