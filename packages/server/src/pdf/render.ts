import path from 'node:path';

import { toSVG } from 'bwip-js/node';
import Piscina from 'piscina';

import { Refusal } from '@haulbook/data';

import type { BusinessDocument, WaybillLabel } from './descriptions';
import { fontFiles } from './fonts';

// Typst holds the whole document in memory, at about 0.1 MB a row.
const MOST_ROWS = 6000;
const MOST_LABELS = 2000;
const MOST_WAITING = 64;

// One thread bounds the memory. It starts with the first job, never holds the
// process open, and gives its memory back after a quiet spell.
const pool = new Piscina({
  filename: path.join(__dirname, 'typst', 'worker.cjs'),
  workerData: { fontFiles },
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * 60_000,
  atomics: 'disabled',
});

// Typst's JSON reader refuses half a surrogate pair, and no font draws controls.
const printable = (_key: string, value: unknown) =>
  typeof value === 'string'
    ? value.replace(/\r\n?/g, '\n').replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, ' ')
    : value;

async function render(template: string, description: object) {
  if (pool.queueSize >= MOST_WAITING) {
    throw new Refusal(
      429,
      'TOO_MANY',
      'The server is busy with other PDFs. Try again shortly',
    );
  }
  const pdf: Uint8Array = await pool.run({
    template,
    json: JSON.stringify(description, printable),
  });
  return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.byteLength);
}

export async function renderDocument(document: BusinessDocument) {
  const { length } = document.table.rows;
  if (length > MOST_ROWS) {
    throw new Refusal(
      422,
      'PDF_TOO_LONG',
      `A PDF holds at most ${MOST_ROWS} rows, and this one needs ${length}`,
    );
  }
  return render('document.typ', document);
}

export async function renderLabel(label: WaybillLabel) {
  // Nobody labels so many pieces one by one, so they share a page.
  const isLot = label.pieces > MOST_LABELS;
  const barcode = toSVG({ bcid: 'code128', text: label.waybill });
  return render('label.typ', { ...label, barcode, isLot });
}
