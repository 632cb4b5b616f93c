import Button from "@/components/ui/Button";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { usePreferences } from "@/store/preferences";

interface LanguageButtonProps {
  /** On a shop's device, where the choice is this guest's alone. */
  forOneGuest?: boolean;
}

/** Offers the other language, named in itself so that someone who cannot read this one finds it. */
export default function LanguageButton({ forOneGuest }: LanguageButtonProps) {
  const other = useLanguage() === "ko" ? "en" : "ko";
  return (
    <Button
      variant="secondary"
      size="small"
      icon="globe-outline"
      label={other === "en" ? "English" : "한국어"}
      onPress={() =>
        usePreferences.setState({ [forOneGuest ? "guestLanguage" : "language"]: other })
      }
    />
  );
}
