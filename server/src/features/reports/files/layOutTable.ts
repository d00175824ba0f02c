import { sumBy } from '@dinbahi/domain/collections';
import type { CellUnit } from '@dinbahi/domain/reports';

import type { FileColumn } from './listFileColumns';

/** The widths in points that the cells need at `MIN_FONT_SIZE`. */
const UNIT_WIDTHS: Record<CellUnit, number> = {
  text: 26,
  term: 46,
  mark: 14,
  count: 24,
  minutes: 33,
  metres: 33,
  paise: 48,
};
const NAME_WIDTH = 96;
const OUTLET_WIDTH = 52;
const DATE_QUANTITY_WIDTH = 16;

const MIN_FONT_SIZE = 6.5;
const MAX_FONT_SIZE = 9;

export interface TableColumn extends FileColumn {
  x: number;
  width: number;
  align: 'left' | 'center' | 'right';
}

export interface TableLayout {
  x: number;
  width: number;
  fontSize: number;
  columns: TableColumn[];
}

/** Stretches `columns` across `width`. The fewer columns there are, the larger the text. */
export function layOutTable(columns: FileColumn[], x: number, width: number): TableLayout {
  const scale = width / sumBy(columns, getMinWidth);

  return {
    x,
    width,
    fontSize: Math.min(MIN_FONT_SIZE * scale, MAX_FONT_SIZE),
    columns: columns.map((column, index) => ({
      ...column,
      x: x + scale * sumBy(columns.slice(0, index), getMinWidth),
      width: scale * getMinWidth(column),
      align: getAlignment(column),
    })),
  };
}

function getMinWidth({ key, unit, date }: FileColumn): number {
  if (key === 'name') {
    return NAME_WIDTH;
  }
  if (key === 'outletName') {
    return OUTLET_WIDTH;
  }

  return date && unit !== 'mark' ? DATE_QUANTITY_WIDTH : UNIT_WIDTHS[unit];
}

function getAlignment({ unit, date }: FileColumn): TableColumn['align'] {
  if (date) {
    return 'center';
  }

  return unit === 'text' || unit === 'term' ? 'left' : 'right';
}
