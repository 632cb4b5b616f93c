import { listDemoMessages } from "@store-stamp/contract/demo/endpoints";
import { useTranslation } from "react-i18next";

import MessageCard from "@/components/demo/MessageCard";
import BackHeader from "@/components/ui/BackHeader";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import Screen from "@/components/ui/Screen";
import { useApiPages } from "@/hooks/api/useApiPages";

/** Any server but the demo answers that there is no such thing. */
export default function TestPhoneRoute() {
  const { t } = useTranslation();
  const messages = useApiPages(listDemoMessages, {}, { poll: 2_000 });
  return (
    <Screen scroll={false} header={<BackHeader title={t("demo.phone")} />}>
      <PagedList
        query={messages}
        renderItem={(message) => <MessageCard message={message} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t("demo.noMessages")}
            message={t("demo.noMessagesHelp")}
          />
        }
      />
    </Screen>
  );
}
