import {render} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {KitProvider, OverlayHost} from '@/components/ui/kit-provider';

function Kit({children}: {children: ReactNode}) {
  return (
    <KitProvider appearance="light" textScale={1}>
      <OverlayHost>{children}</OverlayHost>
    </KitProvider>
  );
}

/** Renders a part with the theme, sheets and toasts, and none of the app. */
export const renderInKit = (part: ReactElement) => render(part, {wrapper: Kit});
