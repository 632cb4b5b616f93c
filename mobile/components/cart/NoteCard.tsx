import { maxNoteLength } from "@store-stamp/contract/menu/cart";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Sheet from "@/components/ui/Sheet";
import TextField from "@/components/ui/TextField";
import type { Cart } from "@/hooks/menu/useCart";

import CartProblems from "./CartProblems";

interface NoteCardProps {
  cart: Cart;
}

export default function NoteCard({ cart }: NoteCardProps) {
  const { t } = useTranslation();
  const { note, editable } = cart;
  const [edit, setEdit] = useState<{ from: string; to: string }>();

  // Swiping the sheet away saves too: an allergy must not be lost to a slip of the thumb.
  function close() {
    const to = edit?.to.trim() ?? "";
    if (!edit || to === edit.from || cart.change({ kind: "note", from: edit.from, to }))
      setEdit(undefined);
  }

  // Notes that were written at once may already be longer together.
  const room = Math.max(maxNoteLength, edit?.from.length ?? 0);
  if (!editable && !note && !edit) return null;
  return (
    <>
      <RowsCard>
        <Row
          icon="create-outline"
          tone={note ? "warn" : "brand"}
          title={t("cart.noteTitle")}
          subtitle={note || t("cart.noteHelp")}
          onPress={editable ? () => setEdit({ from: note, to: note }) : undefined}
        />
      </RowsCard>
      {edit && (
        <Sheet
          open
          title={t("cart.noteTitle")}
          subtitle={t("cart.noteSeenBy")}
          onClose={close}
          footer={
            <>
              <CartProblems cart={cart} />
              <Button label={t("common.save")} onPress={close} />
            </>
          }
        >
          <TextField
            multiline
            label={t("cart.note")}
            placeholder={t("cart.notePlaceholder")}
            hint={`${edit.to.length}/${room}`}
            maxLength={room}
            value={edit.to}
            onChangeText={(to) => setEdit({ ...edit, to })}
          />
        </Sheet>
      )}
    </>
  );
}
