import SignInPrompt from "@/components/navigation/SignInPrompt";
import { useUser } from "@/store/session";

export default function CardsPreview() {
  return useUser() ? null : <SignInPrompt />;
}
