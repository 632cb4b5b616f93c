import type { Employee } from "@store-stamp/contract/report/endpoints";

export function employeeName({ name, maskedPhone }: Omit<Employee, "id">): string {
  return name ?? maskedPhone;
}
