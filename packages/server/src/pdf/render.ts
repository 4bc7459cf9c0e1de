import path from 'node:path';

import { toSVG } from 'bwip-js/node';
import Piscina from 'piscina';

import type { BusinessDocument, WaybillLabel } from './descriptions';
import { fontFiles } from './fonts';

// One thread bounds the memory. It starts with the first job, never holds the
// process open, and gives its memory back after a quiet spell.
const pool = new Piscina({
  filename: path.join(__dirname, 'typst', 'worker.cjs'),
  workerData: { fontFiles },
  minThreads: 0,
  maxThreads: 1,
  maxQueue: 64,
  idleTimeout: 5 * 60_000,
  atomics: 'disabled',
});

// Typst's JSON reader refuses half a surrogate pair, and no font draws controls.
const printable = (_key: string, value: unknown) =>
  typeof value === 'string'
    ? value.replace(/\r\n?/g, '\n').replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, ' ')
    : value;

async function render(template: string, description: object) {
  const pdf: Uint8Array = await pool.run({
    template,
    json: JSON.stringify(description, printable),
  });
  return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.byteLength);
}

export function renderDocument(document: BusinessDocument) {
  return render('document.typ', document);
}

export function renderLabel(label: WaybillLabel) {
  const barcode = toSVG({ bcid: 'code128', text: label.waybill });
  return render('label.typ', { ...label, barcode });
}
