export const scan = {
  title: 'Scan the code',
  hint: 'Point the camera at the Dinbahi poster',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  foreignCode: 'This is not a Dinbahi code. Scan the poster at your workplace.',
  locating: 'Code read. Stay here while we find your location.',
  sending: 'Sending your scan',
  scanAgain: 'Scan again',
  problems: {
    camera_denied: {
      title: 'Camera is not allowed',
      message: 'Dinbahi needs the camera to read the code. Allow it in Settings.',
    },
    camera_failed: {
      title: 'Camera did not start',
      message: 'Close other apps that use the camera, then try again.',
    },
    location_denied: {
      title: 'Location is not allowed',
      message: 'A scan needs your location to show that you are at work. Allow it in Settings.',
    },
    location_approximate: {
      title: 'Precise location is off',
      message: 'In Settings, open Location and turn on precise location for Dinbahi.',
    },
    location_off: {
      title: 'Location is off',
      message: 'Turn on Location on your phone, then try again.',
    },
    location_unavailable: {
      title: 'Could not find your location',
      message: 'Your scan is not saved. Stand near a door or window and try again.',
    },
    write_failed: {
      title: 'Your scan is not saved',
      message: 'Your phone may be full. Delete some photos or videos, then try again.',
    },
  },
  result: {
    in: 'Checked in {{time}}',
    out: 'Checked out',
    ignored: 'Already scanned',
    saved: 'Scan saved {{time}}',
    unconfirmed: 'Scan not confirmed',
    rejected: 'Scan not accepted',
  },
  onTime: 'On time',
  shiftStart: 'Shift starts at {{time}}',
  worked: 'Worked {{duration}} today',
  lastScan: { in: 'You came in at {{time}}', out: 'You left at {{time}}' },
  repeatHint: 'A second scan within 2 minutes does not count',
  received: 'Received',
  receivedHint: 'Your employer can see this scan',
  savedOnPhone: 'Saved on this phone',
  savedHint: 'It will be sent when you have internet',
  unconfirmedHint: 'It will be checked again when you have internet',
};
