import { useState } from "react";
import { useTranslation } from "react-i18next";

import LockSheet from "@/components/locked/LockSheet";
import Row from "@/components/ui/Row";

export default function DoorModeRow() {
  const { t } = useTranslation();
  const [locking, setLocking] = useState(false);
  return (
    <>
      <Row
        icon="tablet-landscape-outline"
        title={t("board.door.action")}
        subtitle={t("board.door.help")}
        onPress={() => setLocking(true)}
      />
      <LockSheet open={locking} destination="/locked/door" onClose={() => setLocking(false)} />
    </>
  );
}
