import { isShortLink, linkSubjectId } from "@store-stamp/contract/links";
import { getLink } from "@store-stamp/contract/notices/endpoints";
import type { ReactNode } from "react";

import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFragmentToken } from "@/hooks/auth/useFragmentToken";
import { LinkTokenContext } from "@/services/api/linkToken";

interface OpenedLinkProps {
  /** For a link that is cut short, wrong or too old. */
  broken: ReactNode;
  /** `id` is of the card or wait that it opens. */
  children: (link: { token: string; id: string }) => ReactNode;
}

function FullLink({ token, broken, children }: OpenedLinkProps & { token: string | null }) {
  const id = token && linkSubjectId(token);
  if (!id) return broken;
  return <LinkTokenContext value={token}>{children({ token, id })}</LinkTokenContext>;
}

function ShortLink(props: OpenedLinkProps) {
  const link = useApiQuery(getLink, {}, { staleMs: Infinity });
  if (link.data || link.error?.isFinal)
    return <FullLink {...props} token={link.data?.token ?? null} />;
  return (
    <Screen>
      <QueryState query={link} />
    </Screen>
  );
}

/** Opens the link in the address. A text's short link is first exchanged for the full one. */
export default function OpenedLink(props: OpenedLinkProps) {
  const token = useFragmentToken();
  if (!token || !isShortLink(token)) return <FullLink {...props} token={token} />;
  return (
    <LinkTokenContext value={token}>
      <ShortLink {...props} />
    </LinkTokenContext>
  );
}
