import { hash } from "node:crypto";

import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { type CardType, cardTypes } from "@store-stamp/contract/loyalty/rule";
import { dayMs } from "@store-stamp/contract/time/seoul";

import { countEvent, hasCounted, resetCount } from "../auth/counters";
import type { Scope } from "../context";

interface Read {
  storeId: string;
  bytes: Buffer;
  type: CardType;
}

const previewsAs = (type: CardType) => ({ name: `previews as ${type}s`, windowMs: 7 * dayMs });
const otherThan = (type: CardType) => cardTypes.filter((other) => other !== type).map(previewsAs);
const subjectOf = ({ storeId, bytes }: Read) => `${storeId} ${hash("sha256", bytes)}`;

/** The command line, like any program, previews and commits a file without saying what it saw. */
export async function notePreview(scope: Scope, read: Read): Promise<void> {
  const subject = subjectOf(read);
  for (const tally of otherThan(read.type)) await resetCount(scope, tally, subject);
  await countEvent(scope, previewsAs(read.type), subject);
}

export async function refuseIfPreviewedOtherwise(scope: Scope, read: Read): Promise<void> {
  for (const tally of otherThan(read.type))
    if (await hasCounted(scope, tally, subjectOf(read))) throw importRefusals.import_type_changed();
}
