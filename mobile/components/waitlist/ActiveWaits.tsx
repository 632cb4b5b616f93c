import { isActive } from "@store-stamp/contract/waitlist/wait";

import { usableData } from "@/components/ui/QueryState";
import { useMyWaits, useWait } from "@/hooks/waitlist/useWait";
import { useLinkedWaitIds } from "@/store/waitLinks";

import ActiveWaitCard from "./ActiveWaitCard";
import WaitAccess from "./WaitAccess";

function LinkedWait({ waitId }: { waitId: string }) {
  const query = useWait(waitId);
  const wait = usableData(query);
  return wait && isActive(wait.state) && <ActiveWaitCard wait={wait} query={query} />;
}

/** Home's cards for the user's own waits, and for those whose link was opened on this device. */
export default function ActiveWaits() {
  const query = useMyWaits({ poll: true });
  const own = query.data?.items ?? [];
  const linked = useLinkedWaitIds().filter((id) => !own.some((wait) => wait.id === id));
  return (
    <>
      {own.map((wait) => (
        <ActiveWaitCard key={wait.id} wait={wait} query={query} />
      ))}
      {linked.map((id) => (
        <WaitAccess key={id} waitId={id}>
          <LinkedWait waitId={id} />
        </WaitAccess>
      ))}
    </>
  );
}
