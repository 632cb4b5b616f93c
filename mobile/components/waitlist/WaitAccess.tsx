import { getWait } from "@store-stamp/contract/waitlist/endpoints";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import DeadEnd from "@/components/navigation/DeadEnd";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useLinkInAddress } from "@/hooks/waitlist/useLinkInAddress";
import { useMyWaits } from "@/hooks/waitlist/useWait";
import { LinkTokenContext } from "@/services/api/linkToken";
import { useUser } from "@/store/session";
import { dropWaitLink, useWaitLink } from "@/store/waitLinks";

import BrokenWaitLink from "./BrokenWaitLink";

interface LinkWatchProps {
  waitId: string;
  onExpired: () => void;
}

function LinkWatch({ waitId, onExpired }: LinkWatchProps) {
  const hasExpired =
    useApiQuery(getWait, { params: { id: waitId } }).error?.code === "link_expired";
  useEffect(() => {
    if (hasExpired) onExpired();
  }, [hasExpired, onExpired]);
  return null;
}

interface WaitAccessProps {
  waitId: string;
  children: ReactNode;
}

/** Has the screens below call as the link's holder, unless the wait is the signed-in user's own. */
export default function WaitAccess({ waitId, children }: WaitAccessProps) {
  const { t } = useTranslation();
  const isGuest = useUser() === null;
  const isOwn = useMyWaits().data?.items.some(({ id }) => id === waitId);
  const [linkExpired, setLinkExpired] = useState(false);
  const kept = useWaitLink(waitId);
  const token = useLinkInAddress(waitId, !isOwn && !linkExpired);

  useEffect(() => {
    if (isOwn && kept) dropWaitLink(kept);
  }, [isOwn, kept]);

  if (!token && isGuest) {
    if (linkExpired) return <BrokenWaitLink />;
    return (
      <DeadEnd
        icon="chatbubble-ellipses-outline"
        title={t("wait.link.needed")}
        message={t("wait.link.neededHelp")}
      />
    );
  }
  return (
    <LinkTokenContext value={token}>
      {children}
      {token && (
        <LinkWatch
          waitId={waitId}
          onExpired={() => {
            setLinkExpired(true);
            dropWaitLink(token);
          }}
        />
      )}
    </LinkTokenContext>
  );
}
