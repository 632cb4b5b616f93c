import { i18n } from "@/services/i18n";

export function nameParty({ queueNo }: { queueNo: number }): string {
  return i18n.t("wait.number", { number: queueNo });
}

export function nameTable(table: string): string {
  return i18n.t("wait.table", { table });
}
