import { Image } from 'expo-image';

import glowImage from '@/assets/glow.png';
import logoImage from '@/assets/logo.png';
import { tw } from '@/styles/tw';

export function Logo({ size }: { size: number }) {
  return <Image aria-hidden alt="" source={logoImage} style={{ width: size, height: size }} />;
}

/** The red light behind the top of a page. */
export function Glow({ height }: { height: number }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={glowImage}
      contentFit="fill"
      style={[tw`absolute inset-x-0 top-0`, { height }]}
    />
  );
}
