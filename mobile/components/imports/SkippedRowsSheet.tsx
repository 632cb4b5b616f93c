import { getSkippedRows, type PastImport } from "@store-stamp/contract/imports/endpoints";

import QueryState from "@/components/ui/QueryState";
import Sheet from "@/components/ui/Sheet";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

import ProblemsCard from "./ProblemsCard";

interface SkippedRowsSheetProps {
  past: PastImport;
  onClose: () => void;
}

export default function SkippedRowsSheet({ past, onClose }: SkippedRowsSheetProps) {
  const params = { storeId: useOwnStoreId(), importId: past.id };
  const skipped = useApiQuery(getSkippedRows, { params });
  return (
    <Sheet open title={past.fileName} onClose={onClose}>
      <QueryState query={skipped} compact>
        {(found) => <ProblemsCard found={found} />}
      </QueryState>
    </Sheet>
  );
}
