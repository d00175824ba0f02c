export const recordsExport = {
  title: 'Export all records',
  detail: 'One ZIP file of sheets for Excel, documents and selfies',
  preparing: 'Preparing your file. Keep the app open. A large business takes a few minutes.',
  ready: 'Your file is ready',
  privacy: 'It has your staff’s pay and ID papers. Share it only with people you trust.',
  errors: {
    export_in_progress: 'Another export is running. Try again in a few minutes.',
  },
};
