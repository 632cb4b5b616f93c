import { getWait, listWaits } from "@store-stamp/contract/waitlist/endpoints";
import { type Wait, isActive } from "@store-stamp/contract/waitlist/wait";

import { usableData } from "@/components/ui/QueryState";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useMyWaits } from "@/hooks/waitlist/useWait";
import { LinkTokenContext } from "@/services/api/linkToken";
import { useUser } from "@/store/session";
import { useLinkedWaitIds, useWaitLink } from "@/store/waitLinks";

import CallTakeover from "./CallTakeover";

/** With no wait, only to learn of one that staff have added or restored. */
const idlePollMs = 60_000;

function Call({ wait }: { wait: Wait | undefined }) {
  if (wait?.state !== "called" || wait.onMyWay || wait.viewer === "staff") return null;
  return <CallTakeover key={`${wait.calledAt} ${wait.queueNo} ${wait.calls}`} wait={wait} />;
}

function LinkedCall({ waitId }: { waitId: string }) {
  const input = { params: { id: waitId } };
  const wait = usableData(useApiQuery(getWait, input));
  useApiQuery(getWait, input, { poll: wait !== undefined && isActive(wait.state) });
  return <Call wait={wait} />;
}

function ByLink({ waitId }: { waitId: string }) {
  return (
    <LinkTokenContext value={useWaitLink(waitId)}>
      <LinkedCall waitId={waitId} />
    </LinkTokenContext>
  );
}

/** Above every screen: watches the user's own waits, and those whose link was opened here. */
export default function CallWatch() {
  const own = useMyWaits().data?.items ?? [];
  useApiQuery(listWaits, useUser() && {}, { poll: own.length > 0 || idlePollMs });
  const linked = useLinkedWaitIds().filter((id) => !own.some((wait) => wait.id === id));
  return (
    <>
      {own.map((wait) => (
        <Call key={wait.id} wait={wait} />
      ))}
      {linked.map((id) => (
        <ByLink key={id} waitId={id} />
      ))}
    </>
  );
}
