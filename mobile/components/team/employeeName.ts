import type { Employee } from "@store-stamp/contract/report/endpoints";

export function employeeName({ name, maskedPhone }: Employee): string {
  return name ?? maskedPhone;
}
