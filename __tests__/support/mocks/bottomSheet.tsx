import { useImperativeHandle, type ReactNode, type Ref } from 'react';

export { ScrollView as BottomSheetScrollView, FlatList as BottomSheetFlatList } from 'react-native';

interface BottomSheetProps {
  ref: Ref<{ close: () => void }>;
  onClose: () => void;
  children: ReactNode;
}

/** The real sheet neither opens nor closes without native layout events. */
export default function BottomSheet({ ref, onClose, children }: BottomSheetProps) {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return children;
}
