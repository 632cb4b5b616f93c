import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import { useSignIn } from "@/hooks/auth/useSignIn";

interface SignInPromptProps {
  message?: string;
}

/** What a guest sees on a tab in place of their own things. */
export default function SignInPrompt({ message }: SignInPromptProps) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  return (
    <Card>
      <EmptyState
        icon="phone-portrait-outline"
        title={t("common.signInPrompt")}
        message={message ?? t("common.signInPromptHelp")}
      >
        <Button label={t("common.signIn")} onPress={signIn} />
      </EmptyState>
    </Card>
  );
}
