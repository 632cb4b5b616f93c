import { onSessionEnd } from "@/store/session";

import type { Ticket } from "./printTicket";

const paperMm = 80;
const pixelsPerMm = 96 / 25.4;
/** A page wider than it is long would be turned on its side. */
const shortestMm = paperMm + 1;

// Black alone, within the 72 mm that a receipt printer reaches. On screen it is only measured.
const look = `
  #ticket { position: fixed; top: 0; visibility: hidden; box-sizing: border-box; width: ${paperMm}mm;
    padding: 4mm 5mm 8mm; color: #000; font: 11pt/1.3 sans-serif; word-break: keep-all; overflow-wrap: anywhere; }
  #ticket .pair { display: flex; justify-content: space-between; align-items: baseline; }
  #ticket .pair > :last-child { flex-shrink: 0; max-width: 60%; margin-left: 3mm; text-align: right; }
  #ticket .heading { font-size: 22pt; font-weight: bold; }
  #ticket .note { margin-top: 2mm; padding: 2mm; border: 0.6mm solid; font-size: 13pt; font-weight: bold; white-space: pre-wrap; }
  #ticket .row { margin-top: 2mm; padding-top: 2mm; border-top: 0.2mm dashed; break-inside: avoid; }
  #ticket .dish { font-size: 14pt; font-weight: bold; }
  #ticket .out > :first-child { font-weight: normal; text-decoration: line-through; }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: #fff !important; }
    body > :not(#ticket) { display: none !important; }
    #ticket { position: static; visibility: visible; }
  }`;

function box(className: string, ...children: (Node | string)[]): HTMLElement {
  const element = Object.assign(document.createElement("div"), { className });
  element.append(...children);
  return element;
}

const pair = (texts: string[], className = "") =>
  box(`pair ${className}`, ...texts.map((text) => box("", text)));

// Some browsers are still printing when `print` returns, so a ticket stays until the next.
const removeTicket = () => document.getElementById("ticket")?.remove();
onSessionEnd(removeTicket);

/** Opens the browser's print dialog on one page, as long as the ticket. */
export function printTicket({ heading, facts, note, dishes, total }: Ticket): void {
  removeTicket();
  const style = Object.assign(document.createElement("style"), { textContent: look });
  const ticket = box(
    "",
    ...[style, pair(heading, "heading"), pair(facts), note && box("note", note)],
    ...dishes.map(({ name, options, count, isLeftOut }) =>
      box("row", pair([name, count], isLeftOut ? "dish out" : "dish"), options),
    ),
    pair(total, "row"),
  );
  document.body.append(Object.assign(ticket, { id: "ticket" }));
  const lengthMm = Math.max(shortestMm, Math.ceil(ticket.offsetHeight / pixelsPerMm) + 2);
  style.append(`@page { size: ${paperMm}mm ${lengthMm}mm; margin: 0; }`);
  window.print();
}
