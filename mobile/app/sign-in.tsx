import { requestCode } from "@store-stamp/contract/auth/endpoints";
import { type Href, router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";

import CodeStep from "@/components/auth/CodeStep";
import PhoneStep from "@/components/auth/PhoneStep";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useUser } from "@/store/session";
import { pathWithinApp } from "@/utils/pathWithinApp";

/** After these refusals a code can still be typed: an earlier one, or one from the operator. */
const codeMayExist = [
  "no_relay",
  "resend_too_soon",
  "too_many_codes",
  "too_many_codes_from_address",
];

export default function SignInRoute() {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [step, setStep] = useState({ name: "phone", phone: "" });
  const askForCode = (phone: string) => setStep({ name: "code", phone });
  const request = useApiMutation(requestCode, {
    onSuccess: (_, { body }) => askForCode(body.phone),
    onError: ({ code }, { body }) => codeMayExist.includes(code) && askForCode(body.phone),
  });

  const isSignedIn = useUser() !== null;
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) router.dismissTo(pathWithinApp(next) as Href);
    }, [isSignedIn, next]),
  );

  if (step.name === "phone")
    return <PhoneStep lastPhone={step.phone} request={request} onHasCode={askForCode} />;
  return (
    <CodeStep
      phone={step.phone}
      request={request}
      onBack={() => {
        request.reset();
        setStep({ ...step, name: "phone" });
      }}
    />
  );
}
