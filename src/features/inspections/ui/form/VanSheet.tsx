import {VAN_ID_CHARS} from '@vanside/contract';
import {useState} from 'react';
import {Button} from '@/components/ui/button';
import {Chip, ChipRow} from '@/components/ui/chip';
import {Input} from '@/components/ui/input';
import {Sheet} from '@/components/ui/sheet';
import {matchesSearch} from '@/shared/ui/matchesSearch';
import {useVans} from '../../model/useVan';

const MOST_SUGGESTIONS = 8;

interface VanSheetProps {
  onChoose: (vanId: string) => void;
  onClose: () => void;
}

/** Offers the fleet's known vans as the number is typed, so that one van keeps one spelling. */
export function VanSheet({onChoose, onClose}: VanSheetProps) {
  const [text, setText] = useState('');
  const typed = text.trim();
  const suggestions = (useVans().data ?? [])
    .filter(({vanId}) => matchesSearch(typed, vanId))
    .slice(0, MOST_SUGGESTIONS);

  function choose(vanId: string) {
    onChoose(vanId);
    onClose();
  }

  return (
    <Sheet
      open
      title="Which van are you taking?"
      onClose={onClose}
      footer={<Button label="Use this van" disabled={!typed} onPress={() => choose(typed)} />}>
      <Input
        label="Van number"
        value={text}
        onChangeText={setText}
        maxLength={VAN_ID_CHARS}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChipRow wrap>
        {suggestions.map(({vanId}) => (
          <Chip key={vanId} label={vanId} onPress={() => choose(vanId)} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
