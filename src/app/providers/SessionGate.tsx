import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {Text} from '@/components/ui/text';
import {SessionContext, useAuth} from '@/shared/auth';
import {ErrorState} from '@/shared/ui/ErrorState';

/** Mounts its children afresh for each sign-in and sign-out, so no screen outlives its person. */
export function SessionGate({children}: {children: ReactNode}) {
  const auth = useAuth();
  const state = useStore(auth.store);

  switch (state.status) {
    case 'starting':
      return (
        <View className="flex-1 items-center justify-center bg-brand">
          <Text variant="display" tone="onBrand">
            Vanside
          </Text>
        </View>
      );
    case 'stalled':
      return (
        <ErrorState
          title="We couldn't finish signing you in"
          message={state.reason}
          onRetry={auth.resume}
        />
      );
    case 'signed-out':
      return children;
    case 'signed-in':
      return (
        <SessionContext value={state.session}>
          <QueryClientProvider client={state.session.queryClient}>{children}</QueryClientProvider>
        </SessionContext>
      );
  }
}
