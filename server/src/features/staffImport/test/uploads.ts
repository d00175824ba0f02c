function uploadFile({ client, outletId }, path: string, content: string | Buffer, fields: object) {
  return client
    .post(`/outlets/${outletId}/${path}`)
    .field({ fileName: 'staff.csv', ...fields })
    .attach('file', Buffer.from(content), 'upload');
}

export function previewFile(user, content: string | Buffer, fields = {}) {
  return uploadFile(user, 'staff-imports/preview', content, fields);
}

export function importFile(user, content: string | Buffer, fields = {}) {
  return uploadFile(user, 'staff-imports', content, fields);
}

export function buildCsv(rowCount: number) {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `Worker ${index},${9_826_000_000 + index},15000`,
  );

  return ['Name,Phone,Salary', ...lines].join('\n');
}
