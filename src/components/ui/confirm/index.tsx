import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import {Button} from '../button';
import {useSheetStack} from '../sheet/SheetStack';
import {Text} from '../text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

let questionsAsked = 0;

/** Asks in a sheet, within a thumb's reach. Dismissing it counts as no. */
export function useConfirm() {
  const stack = useSheetStack();

  return useCallback(
    ({title, message, confirmLabel, cancelLabel = 'Cancel', danger}: Question) =>
      new Promise<boolean>(resolve => {
        const id = `question-${++questionsAsked}`;
        const answer = (confirmed: boolean) => () => {
          stack.hide(id);
          resolve(confirmed);
        };

        Keyboard.dismiss();
        stack.show(id, {
          title,
          onClose: answer(false),
          children: !!message && <Text className="pb-2">{message}</Text>,
          footer: (
            <>
              <Button
                label={confirmLabel}
                variant={danger ? 'danger' : 'primary'}
                onPress={answer(true)}
              />
              <Button label={cancelLabel} variant="outline" onPress={answer(false)} />
            </>
          ),
        });
      }),
    [stack],
  );
}
