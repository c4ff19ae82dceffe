import {useState, type ReactNode} from 'react';
import {SheetStack} from '../sheet/SheetStack';
import {ToastHost} from '../toast';

/** Draws sheets, questions and toasts. Their content sees only the providers above this. */
export function OverlayHost({children}: {children: ReactNode}) {
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  return (
    <ToastHost hasOpenSheet={hasOpenSheet}>
      <SheetStack onOpenChange={setHasOpenSheet}>{children}</SheetStack>
    </ToastHost>
  );
}
