import BackHeader from "@/components/ui/BackHeader";
import Screen, { type ScreenProps } from "@/components/ui/Screen";

interface OwnerScreenProps extends Omit<ScreenProps, "header"> {
  title: string;
}

/** A screen that opens from the owner's rows on the Store section. */
export default function OwnerScreen({ title, ...screen }: OwnerScreenProps) {
  return <Screen header={<BackHeader title={title} fallback="/staff/store" />} {...screen} />;
}
