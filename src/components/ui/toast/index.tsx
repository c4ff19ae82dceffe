import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {createContext, useContext, useEffect, useState, useCallback, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import {Text} from '../text';
import {shadows} from '../theme';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

const BRIEF_MS = 3500;
const LONG_MS = 7000;
// Clears the tab bar or a screen's footer.
const BOTTOM_CLEARANCE = 88;
const TOP_MARGIN = 8;

interface ToastOptions {
  tone?: 'good' | 'danger';
  action?: {label: string; onPress: () => void};
}

type ShowToast = (message: string, options?: ToastOptions) => void;
type Toast = ToastOptions & {message: string};

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const show = useContext(ToastContext);
  if (!show) throw new Error('A toast needs an OverlayHost above it.');
  return show;
}

/** A sheet's buttons and the keyboard both occupy the bottom edge, so a toast then uses the top. */
function useToastPosition(hasOpenSheet: boolean) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return hasOpenSheet || isKeyboardVisible
    ? {top: insets.top + TOP_MARGIN}
    : {bottom: insets.bottom + BOTTOM_CLEARANCE};
}

export function ToastHost({hasOpenSheet, children}: {hasOpenSheet: boolean; children: ReactNode}) {
  const position = useToastPosition(hasOpenSheet);
  const [toast, setToast] = useState<Toast | null>(null);
  const show = useCallback<ShowToast>((message, options) => setToast({message, ...options}), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsTime = toast.action || toast.tone === 'danger';
    const timer = setTimeout(() => setToast(null), needsTime ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View
          testID="toast"
          className="absolute inset-x-5"
          style={[position, toast.action ? undefined : styles.passive]}>
          <Animated.View entering={FadeIn.duration(150)}>
            <ToastBar {...toast} onDone={() => setToast(null)} />
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

function ToastBar({message, tone, action, onDone}: Toast & {onDone: () => void}) {
  const failed = tone === 'danger';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      style={shadows.floating}
      className={`flex-row items-center gap-2.5 rounded-control px-4 ${failed ? 'bg-danger' : 'bg-ink'}`}>
      <Icon as={failed ? CircleAlert : CircleCheck} size={20} tone="page" />
      <Text variant="label" tone="page" className="flex-1 py-4">
        {message}
      </Text>
      {action && (
        <Pressable
          className="min-h-12 min-w-12 items-end justify-center"
          onPress={() => {
            onDone();
            action.onPress();
          }}>
          <Text weight="bold" tone="page" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({passive: {pointerEvents: 'none'}});
