import {useId, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {useConfirm} from '../confirm';
import type {SheetContent} from './SheetPanel';
import {useSheetStack} from './SheetStack';

interface OpenSheetProps extends SheetContent {
  /** Holds unsaved typing, so closing it by hand asks first. */
  dirty?: boolean;
}

export function Sheet({open, ...props}: OpenSheetProps & {open: boolean}) {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({dirty, onClose, ...content}: OpenSheetProps) {
  const id = useId();
  const stack = useSheetStack();
  const confirm = useConfirm();

  async function askThenClose() {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
    if (discard) onClose();
  }

  useLayoutEffect(() => stack.show(id, {...content, onClose: dirty ? askThenClose : onClose}));

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      stack.hide(id);
    };
  }, [stack, id]);

  return null;
}
