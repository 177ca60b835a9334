// The package ships types for its index only.
declare module 'iconsax-react-nativejs/dist/cjs/*' {
  import type { Icon } from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
