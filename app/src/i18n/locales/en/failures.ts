export const failures = {
  needsInternet: 'This needs the internet. Connect and try again.',
  timeout: 'The internet is too slow. Try again where the signal is better.',
  foreignResponse:
    'Could not reach Dinbahi. If this Wi-Fi has a login page, log in or use mobile data.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Scans saved on this phone are safe.',
};
