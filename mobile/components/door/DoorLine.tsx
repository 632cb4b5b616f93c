import OfflineBanner from "@/components/ui/OfflineBanner";
import QueryState from "@/components/ui/QueryState";
import LanguageButton from "@/components/waitlist/LanguageButton";
import LineSummaryCard from "@/components/waitlist/LineSummaryCard";
import type { Visit } from "@/hooks/waitlist/useDoorVisit";

/** The wait for the size that is chosen, and the way to read the screen in another language. */
export default function DoorLine({ visit }: { visit: Visit }) {
  return (
    <>
      <OfflineBanner />
      <QueryState compact query={visit.line}>
        {(line) => (
          <LineSummaryCard
            line={line}
            partySize={visit.partySize}
            action={<LanguageButton forOneGuest />}
          />
        )}
      </QueryState>
    </>
  );
}
