import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement, type ReactNode} from 'react';
import {CardRow} from '@/components/ui/card';
import {Icon} from '@/components/ui/icon';
import {ListRow} from '@/components/ui/list-row';
import {SearchInput} from '@/components/ui/search-input';
import {Sheet} from '@/components/ui/sheet';
import {EmptyState} from './EmptyState';
import {matchesSearch} from './matchesSearch';
import {QueryView, type QueryState} from './QueryView';

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value extends string> {
  options: readonly PickerOption<Value>[];
  /** Where the options come from, for the loading, error and offline states. */
  query?: QueryState<unknown>;
  value?: Value | null;
  searchPlaceholder?: string;
  /** Shown when there are no options at all. */
  empty?: ReactElement;
  onPick: (value: NoInfer<Value>) => void;
}

function OptionList<Value extends string>({
  options,
  query,
  value,
  searchPlaceholder,
  empty = <EmptyState title="Nothing to choose from yet" />,
  onPick,
}: OptionListProps<Value>) {
  const [search, setSearch] = useState('');
  const matches = options.filter(({label, description}) =>
    matchesSearch(search, label, description),
  );
  const nothing = search ? (
    <EmptyState icon={Search} title="No matches" message="Check the spelling, or type less." />
  ) : (
    empty
  );

  return (
    <>
      <SearchInput value={search} onChangeText={setSearch} placeholder={searchPlaceholder} />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={query ? <QueryView query={query}>{() => nothing}</QueryView> : nothing}
        renderItem={({item: option, index}) => (
          <CardRow first={index === 0}>
            <ListRow
              role="radio"
              aria-checked={option.value === value}
              leading={option.leading}
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon as={Check} tone="action" />}
              onPress={() => onPick(option.value)}
            />
          </CardRow>
        )}
      />
    </>
  );
}

interface PickerSheetProps<Value extends string> extends OptionListProps<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
}

export function PickerSheet<Value extends string>({
  open,
  onClose,
  title,
  onPick,
  ...list
}: PickerSheetProps<Value>) {
  return (
    <Sheet fill open={open} onClose={onClose} title={title}>
      <OptionList
        {...list}
        onPick={value => {
          onPick(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
