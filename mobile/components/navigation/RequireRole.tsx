import type { User } from "@store-stamp/contract/auth/user";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSignInHref } from "@/hooks/auth/useSignIn";
import { useDevice, useUser } from "@/store/session";

import DeadEnd from "./DeadEnd";

const holds = {
  staff: (user: User) => user.storeId !== null,
  owner: (user: User) => user.isOwner,
  editor: (user: User) => user.role === "editor",
};

function RedirectToSignIn() {
  return <Redirect href={useSignInHref()} />;
}

interface RequireRoleProps {
  /** Everyone who is signed in is a customer. */
  of: "customer" | keyof typeof holds;
  children: ReactNode;
}

/** Guards a route. A guest is sent to sign in, and comes back here afterwards. */
export default function RequireRole({ of: role, children }: RequireRoleProps) {
  const { t } = useTranslation();
  const user = useUser();
  const device = useDevice();
  if (!user && !device) return <RedirectToSignIn />;
  if (role === "customer") return user ? children : <Redirect href="/staff" />;
  if (user ? holds[role](user) : role === "staff") return children;
  return (
    <DeadEnd
      icon="lock-closed-outline"
      title={t("common.noAccess")}
      message={t(`common.onlyFor.${role}`)}
    />
  );
}
