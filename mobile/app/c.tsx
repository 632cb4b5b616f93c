import { linkSubjectId } from "@store-stamp/contract/links";

import BrokenCardLink from "@/components/cards/BrokenCardLink";
import LinkedCard from "@/components/cards/LinkedCard";
import { useFragmentToken } from "@/hooks/auth/useFragmentToken";
import { LinkTokenContext } from "@/services/api/linkToken";

export default function CardLinkRoute() {
  const token = useFragmentToken();
  const id = token && linkSubjectId(token);
  if (!id) return <BrokenCardLink />;
  return (
    <LinkTokenContext value={token}>
      <LinkedCard key={id} id={id} />
    </LinkTokenContext>
  );
}
