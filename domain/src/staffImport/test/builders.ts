import {
  createRowParser,
  findStaffTable,
  getIdentityKey,
  normaliseCell,
  planStaffImport,
} from '..';

export function buildSheet(grid: string[][]) {
  const rows = grid.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map(normaliseCell),
  }));

  return { name: '', delimiter: ',', rows };
}

export function planGrid(grid: string[][], overrides = {}) {
  const table = findStaffTable(buildSheet(grid));
  const context = {
    outletId: 'vijay-nagar',
    payType: 'monthly',
    today: '2026-09-22',
    outlets: [
      { id: 'vijay-nagar', name: 'Vijay Nagar' },
      { id: 'palasia', name: 'Palasia' },
    ],
    storedStaff: [],
    deriveStaffId: getIdentityKey,
    ...overrides,
  };

  return planStaffImport(table.staffRows.map(createRowParser(table, context)), table, context);
}

/** Plans one row, given as cell texts by header, that has a name and a salary unless overridden. */
export function planRow(cellsByHeader: Record<string, string>, context = {}) {
  const cells = { Name: 'Ravi Kumar', Salary: '15000', ...cellsByHeader };

  return planGrid([Object.keys(cells), Object.values(cells)], context)[0];
}
