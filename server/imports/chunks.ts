/** Splits customers into runs of about `size` lots, since the work goes by lots. */
export function inChunks<Customer extends { lots: unknown[] }>(
  customers: Customer[],
  size: number,
): Customer[][] {
  const chunks: Customer[][] = [];
  let room = 0;
  for (const customer of customers) {
    if (room <= 0) {
      chunks.push([]);
      room = size;
    }
    chunks.at(-1)?.push(customer);
    room -= customer.lots.length;
  }
  return chunks;
}
