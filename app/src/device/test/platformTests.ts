import { Platform } from 'react-native';

function createPlatformIt(platform) {
  return (name, testFunction) => {
    if (Platform.OS === platform) {
      it(name, testFunction);
    }
  };
}

/** Each registers its test in that platform's Jest project only. */
export const itOnAndroid = createPlatformIt('android');
export const itOnIos = createPlatformIt('ios');
