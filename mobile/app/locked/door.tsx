import { useState } from "react";

import DoorVisit from "@/components/door/DoorVisit";

/** Each party gets a new screen, so that nothing of the last one remains. */
export default function LockedDoorRoute() {
  const [visit, setVisit] = useState(0);
  return <DoorVisit key={visit} onOver={() => setVisit(visit + 1)} />;
}
