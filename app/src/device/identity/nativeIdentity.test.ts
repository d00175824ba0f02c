import { nativeIdentity } from './nativeIdentity';

jest.mock('expo-device', () => ({ modelName: 'Redmi 9A', deviceName: "Ravi's phone" }));

it('reports the model, not the name that the user gave the phone', () => {
  expect(nativeIdentity.getDeviceModel()).toBe('Redmi 9A');
});
