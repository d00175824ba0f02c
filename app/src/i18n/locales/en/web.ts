export const web = {
  title: 'Print QR posters',
  choose: 'Choose checkpoints',
  print_one: 'Print {{count}} poster',
  print_other: 'Print {{count}} posters',
  printHint: 'Each poster is one A4 page. To keep a file, choose Save as PDF in the print window.',
  noCheckpoints: {
    title: 'No checkpoints yet',
    message: 'Add one in the Dinbahi app on your phone, under More, then refresh this page.',
    refresh: 'Refresh',
  },
  notOwner: {
    title: 'This page is for business owners',
    message: 'To create a business or mark attendance, use the Dinbahi app on your phone.',
  },
};
