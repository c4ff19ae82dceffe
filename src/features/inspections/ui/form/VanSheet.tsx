import {VAN_ID_CHARS, type Van} from '@vanside/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {Button} from '@/components/ui/button';
import {Chip, ChipRow} from '@/components/ui/chip';
import {Input} from '@/components/ui/input';
import {Sheet} from '@/components/ui/sheet';
import {matchesSearch} from '@/shared/ui/matchesSearch';
import {useVan, useVans} from '../../model/useVan';

const MAX_SUGGESTIONS = 8;

function VanChip({van: {vanId, defects}, onPress}: {van: Van; onPress: () => void}) {
  const hasOpenDefect = defects.some(defect => !defect.resolution);
  return (
    <Chip
      label={vanId}
      icon={hasOpenDefect ? TriangleAlert : undefined}
      aria-label={hasOpenDefect ? `${vanId}, has an open defect` : vanId}
      onPress={onPress}
    />
  );
}

interface VanSheetProps {
  onChoose: (vanId: string) => void;
  onClose: () => void;
}

/** Suggests known vans that match the input, so that each van keeps one `vanId`. */
export function VanSheet({onChoose, onClose}: VanSheetProps) {
  const [text, setText] = useState('');
  const typedVanId = text.trim();
  const knownVan = useVan(typedVanId);
  const suggestions = (useVans().data ?? [])
    .filter(({vanId}) => matchesSearch(typedVanId, vanId))
    .slice(0, MAX_SUGGESTIONS);

  function selectVan(vanId: string) {
    onChoose(vanId);
    onClose();
  }

  return (
    <Sheet
      open
      title="Which van are you taking?"
      onClose={onClose}
      footer={
        <Button
          label="Use this van"
          disabled={!typedVanId}
          onPress={() => selectVan(knownVan?.vanId ?? typedVanId)}
        />
      }>
      <Input
        label="Van number"
        placeholder="Type it, or tap one below"
        value={text}
        onChangeText={setText}
        maxLength={VAN_ID_CHARS}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChipRow wrap>
        {suggestions.map(van => (
          <VanChip key={van.vanId} van={van} onPress={() => selectVan(van.vanId)} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
