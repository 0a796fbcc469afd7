import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode, type Ref } from 'react';

export { ScrollView as BottomSheetScrollView, FlatList as BottomSheetFlatList } from 'react-native';

interface BottomSheetProps {
  ref: Ref<{ close: () => void }>;
  onChange?: (index: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/** The real sheet neither opens nor closes without native layout events. */
export default function BottomSheet({ ref, onChange, onClose, children }: BottomSheetProps) {
  const reportOpened = useEffectEvent(() => onChange?.(0));
  useEffect(() => reportOpened(), []);
  useImperativeHandle(ref, () => ({ close: onClose }));
  return children;
}
