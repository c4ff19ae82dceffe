import {useMemo} from 'react';
import {Text} from '@/components/ui/text';
import type {Color} from '@/components/ui/theme';
import {useToast} from '@/components/ui/toast';
import {useMe} from '@/shared/auth';
import {useDevice} from '@/shared/device';
import {splitAtLinks} from '../model/links';

interface LinkedTextProps {
  text: string;
  tone: Color;
  linkTone: Color;
  /** A link becomes the touch responder, so the parent's long press does not fire on it. */
  onLongPress: () => void;
}

export function LinkedText({text, tone, linkTone, onLongPress}: LinkedTextProps) {
  const device = useDevice();
  const showToast = useToast();
  const {phone} = useMe();
  const segments = useMemo(() => splitAtLinks(text, phone), [text, phone]);

  function openLink(href: string) {
    device
      .openLink(href)
      .catch(() => showToast('No app on this phone opens that.', {tone: 'danger'}));
  }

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
