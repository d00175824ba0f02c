declare module 'iconsax-react-native/dist/cjs/*' {
  import type { Icon } from 'iconsax-react-native';

  const icon: Icon;
  export default icon;
}
