import {useMemo, type ReactNode} from 'react';
import {Pressable, type AccessibilityActionEvent} from 'react-native';
import {Text} from '@/components/ui/text';
import type {Color} from '@/components/ui/theme';
import {useMe} from '@/shared/auth';
import {useOpenLink} from '@/shared/lib';
import {splitAtLinks} from '../model/links';

const COPY_ACTION = {name: 'longpress', label: 'Copy'};

interface MessageBodyProps {
  body: string;
  tone: Color;
  linkTone: Color;
  onCopy: () => void;
  className: string;
  /** Rendered above `body`. */
  children: ReactNode;
}

/** The text of a bubble. A tap opens a link, and a long press copies. */
export function MessageBody({body, tone, linkTone, onCopy, className, children}: MessageBodyProps) {
  const openLink = useOpenLink();
  const {phone} = useMe();
  const segments = useMemo(() => splitAtLinks(body, phone), [body, phone]);

  // VoiceOver cannot focus a link inside a Pressable, so each link is also an action.
  const linkActions = segments.flatMap(({text, href}) =>
    href ? {name: href, label: `Open ${text}`} : [],
  );

  function handleAccessibilityAction({nativeEvent: {actionName}}: AccessibilityActionEvent) {
    if (actionName === COPY_ACTION.name) onCopy();
    else openLink(actionName);
  }

  return (
    <Pressable
      onLongPress={onCopy}
      accessibilityActions={[COPY_ACTION, ...linkActions]}
      onAccessibilityAction={handleAccessibilityAction}
      className={`gap-1 active:opacity-60 ${className}`}>
      {children}
      <Text tone={tone}>
        {segments.map(({text, href}, index) =>
          href ? (
            <Text
              key={index}
              role="link"
              tone={linkTone}
              className="underline"
              onPress={() => openLink(href)}
              // A link becomes the touch responder, so the parent's long press does not fire on it.
              onLongPress={onCopy}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Pressable>
  );
}
