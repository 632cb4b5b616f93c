import BrokenCardLink from "@/components/cards/BrokenCardLink";
import LinkedCard from "@/components/cards/LinkedCard";
import OpenedLink from "@/components/navigation/OpenedLink";

export default function CardLinkRoute() {
  return (
    <OpenedLink broken={<BrokenCardLink />}>
      {({ id }) => <LinkedCard key={id} id={id} />}
    </OpenedLink>
  );
}
