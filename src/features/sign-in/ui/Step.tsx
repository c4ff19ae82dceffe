import {useEffect, useRef, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {ScrollAnchor, type ScrollAnchorHandle} from '@/components/ui/scroll-anchor';
import {Text} from '@/components/ui/text';

interface StepProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function Step({title, description, children}: StepProps) {
  const anchor = useRef<ScrollAnchorHandle>(null);

  // The picture scrolls away, to leave room above the keyboard for the field and its button.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => anchor.current?.focus());
    return () => listener.remove();
  }, []);

  return (
    <ScrollAnchor ref={anchor} className="gap-4">
      <View className="gap-0.5">
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text tone="muted">{description}</Text>
      </View>
      {children}
    </ScrollAnchor>
  );
}
