import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Adds what the preset's mock lacks: iOS, and only iOS, calls `onDismiss` once it is hidden. */
export default function Modal({ visible = true, ...modalProps }: ModalProps) {
  const reportDismissal = useEffectEvent(() => modalProps.onDismiss?.());

  useEffect(() => {
    if (!visible && Platform.OS === 'ios') {
      reportDismissal();
    }
  }, [visible]);

  return visible ? createElement('Modal', modalProps) : null;
}
