import { lazy, Suspense, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import Spinner from "@/components/ui/Spinner";
import { useOnline } from "@/hooks/api/useOnline";

// On demand, so that a link loads no form code.
const DeleteByLinkSheet = lazy(() => import("./DeleteByLinkSheet"));

/** The card link's offer of deletion. */
export default function DeleteByLinkButton(card: { cardId: string; maskedPhone: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  /** Null until the first tap. */
  const [open, setOpen] = useState<boolean | null>(null);
  return (
    <>
      <Button
        variant="ghost"
        size="small"
        className="-my-2"
        label={t("account.fromLink")}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {open !== null && (
        <Suspense fallback={<Spinner />}>
          <DeleteByLinkSheet {...card} open={open} onClose={() => setOpen(false)} />
        </Suspense>
      )}
    </>
  );
}
