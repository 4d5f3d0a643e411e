import { unparse } from 'papaparse';

import type { ExportRecord } from './record';

// Without it Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a formula that contains a line break. A negative coordinate is no formula.
const FORMULA_START = /^(?!-\d+\.\d{6}$)[=+\-@\t\r]/;

/** Returns RFC 4180 text. Text that a spreadsheet would evaluate gets a leading apostrophe; numbers do not. */
export function buildCsv(records: ExportRecord[]): string {
  return `${BYTE_ORDER_MARK}${unparse(records, { escapeFormulae: FORMULA_START })}\r\n`;
}
