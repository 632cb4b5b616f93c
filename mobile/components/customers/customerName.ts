/** `김가온 · 5678`, or the masked number of a customer who has no name. */
export function customerName({ name, maskedPhone }: { name: string; maskedPhone: string }): string {
  return name ? `${name} · ${maskedPhone.slice(-4)}` : maskedPhone;
}
