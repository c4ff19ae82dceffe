import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {useSinglePress} from '@/components/ui/button/useSinglePress';
import {Chip, ChipRow} from '@/components/ui/chip';
import type {ComposerState} from '../model/useComposer';

function QuickReply({label, onPress}: {label: string; onPress: () => unknown}) {
  const {press, locked} = useSinglePress(onPress);
  return <Chip label={label} onPress={() => !locked && press()} />;
}

interface QuickActionsProps {
  composer: ComposerState;
  onWaiveReply?: () => void;
}

/** The chips above the composer: a driver's quick replies, or "No reply needed" for staff. */
export function QuickActions({composer, onWaiveReply}: QuickActionsProps) {
  if (composer.quickReplies.length === 0 && !onWaiveReply) return null;
  return (
    <View className="px-5 pb-3 pt-2">
      <ChipRow>
        {composer.quickReplies.map(reply => (
          <QuickReply key={reply} label={reply} onPress={() => composer.sendQuickReply(reply)} />
        ))}
        {onWaiveReply && <Chip icon={Check} label="No reply needed" onPress={onWaiveReply} />}
      </ChipRow>
    </View>
  );
}
