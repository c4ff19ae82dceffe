import {useMemo} from 'react';
import {Text} from '@/components/ui/text';
import type {Color} from '@/components/ui/theme';
import {useMe} from '@/shared/auth';
import {useOpenLink} from '@/shared/lib';
import {splitAtLinks} from '../model/links';

interface LinkedTextProps {
  text: string;
  tone: Color;
  linkTone: Color;
  /** A link becomes the touch responder, so the parent's long press does not fire on it. */
  onLongPress: () => void;
}

export function LinkedText({text, tone, linkTone, onLongPress}: LinkedTextProps) {
  const openLink = useOpenLink();
  const {phone} = useMe();
  const segments = useMemo(() => splitAtLinks(text, phone), [text, phone]);

  return (
    <Text tone={tone}>
      {segments.map(({text: segmentText, href}, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            tone={linkTone}
            className="underline"
            onPress={() => openLink(href)}
            onLongPress={onLongPress}>
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}
