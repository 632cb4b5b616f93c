export function employeeName(employee: {
  name: string | null;
  maskedPhone: string | null;
}): string {
  return employee.name ?? employee.maskedPhone ?? "";
}
