import { Linking, Platform } from 'react-native';

import { nativeLinking } from './nativeLinking';

it("opens an SMS with the platform's body separator", async () => {
  await nativeLinking.openSms({ phone: '+919876543210', body: 'A & B' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: 'sms:+919876543210?body=A%20%26%20B',
      ios: 'sms:+919876543210&body=A%20%26%20B',
    }),
  );
});

it('encodes the subject and body of an e-mail', async () => {
  await nativeLinking.openEmail({ email: 'ravi@example.com', subject: 'A&cc=B', body: '1\n2' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:ravi@example.com?subject=A%26cc%3DB&body=1%0A2',
  );
});

it('opens a web page', async () => {
  await nativeLinking.openWebPage('https://example.com/privacy?lang=hi');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/privacy?lang=hi');
});

it('resolves to false when no app handles the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  expect(await nativeLinking.openDialer('+919876543210')).toBe(false);
});
