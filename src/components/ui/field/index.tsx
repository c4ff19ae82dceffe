import {tva} from '@gluestack-ui/utils/nativewind-utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {useVoiceOverAnnouncement} from '../announcement';
import {Icon} from '../icon';
import {ScrollAnchor, type ScrollAnchorHandle} from '../scroll-anchor';
import {Text} from '../text';

export const fieldBoxStyle = tva({
  base: 'min-h-[50px] flex-row items-center gap-2.5 rounded-control border border-line bg-card',
  variants: {
    focused: {true: 'border-action'},
    invalid: {true: 'border-danger'},
    readOnly: {true: 'bg-page'},
  },
});

export function FieldError({message}: {message?: string | null}) {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon as={CircleAlert} size={16} tone="danger" />
      <Text variant="small" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where a placeholder already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  anchorRef?: Ref<ScrollAnchorHandle>;
  className?: string;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  anchorRef,
  className = '',
  children,
}: FieldProps & {counter?: string; children: ReactNode}) {
  return (
    <ScrollAnchor ref={anchorRef} className={`gap-1.5 ${className}`}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      {children}
      {!!(error || hint || counter) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? <FieldError message={error} /> : <Text variant="small">{hint}</Text>}
          </View>
          {!!counter && <Text variant="small">{counter}</Text>}
        </View>
      )}
    </ScrollAnchor>
  );
}
