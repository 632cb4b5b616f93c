import "@/global.css";
import "@/services/i18n";

import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";

import CrashScreen from "@/components/navigation/CrashScreen";
import LockGuard from "@/components/navigation/LockGuard";
import SessionUpkeep from "@/components/navigation/SessionUpkeep";
import NoticeBanner from "@/components/notices/NoticeBanner";
import TapShield from "@/components/ui/TapShield";
import CallWatch from "@/components/waitlist/CallWatch";
import { isLockedRoute, stackOptions } from "@/constants/navigation";
import { offlineCopyOptions, queryClient } from "@/services/api/queryClient";

export const ErrorBoundary = CrashScreen;

export default function RootLayout() {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={offlineCopyOptions}>
      <StatusBar style="dark" />
      <Stack
        screenOptions={({ route }) => ({
          ...stackOptions,
          gestureEnabled: !isLockedRoute(route.name),
        })}
        screenLayout={({ route, children }) => (
          <LockGuard routeName={route.name}>{children}</LockGuard>
        )}
      />
      <SessionUpkeep />
      <NoticeBanner />
      <CallWatch />
      <TapShield />
    </PersistQueryClientProvider>
  );
}
