import Banner from "./Banner";
import Button from "./Button";
import Sheet, { type SheetProps } from "./Sheet";
import Text from "./Text";

interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: string;
}

/** Asks before an action. It stays open, with the error, until the caller closes it. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  destructive,
  loading,
  disabled,
  error,
  children,
  ...sheet
}: ConfirmSheetProps) {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Banner tone="danger" message={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? "destructive" : "primary"}
            loading={loading}
            disabled={disabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
