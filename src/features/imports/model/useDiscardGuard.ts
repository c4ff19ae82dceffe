import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirm} from '@/components/ui/confirm';

/** While `isDirty` is true, leaving the screen needs a confirmation. */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isDirty, async ({data}) => {
    const isConfirmed = await confirm({
      title: 'Leave without importing?',
      message: "Nothing from this file is saved yet, and what you chose here won't be remembered.",
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      danger: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
