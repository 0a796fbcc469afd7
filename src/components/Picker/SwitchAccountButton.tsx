import { useAppContainer } from '@/hooks/useAppContainer';

import { Button } from '../Button';

export function SwitchAccountButton() {
  const { sessionActions } = useAppContainer();
  return <Button label="Use another account" variant="text" onPress={sessionActions.signOut} />;
}
