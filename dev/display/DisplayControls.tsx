import { useStore } from 'zustand';

import { Button } from '@/components/Button';

import type { FakeExternalDisplay } from './fakeExternalDisplay';

export function DisplayControls({ display }: { display: FakeExternalDisplay }) {
  const isAttached = useStore(display.connection, ({ size }) => size !== null);

  return (
    <Button
      label={isAttached ? 'Detach TV' : 'Attach TV'}
      icon="tv-outline"
      variant="secondary"
      shape="chip"
      onPress={() => (isAttached ? display.detach() : display.attach())}
    />
  );
}
