import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {IconButton} from '../icon-button';
import {Input} from '../input';

interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
  placeholder?: string;
}

export function SearchInput({
  value,
  onChangeText,
  label = 'Search',
  placeholder = label,
}: SearchInputProps) {
  return (
    <Input
      {...{label, placeholder, value, onChangeText}}
      hideLabel
      role="searchbox"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon={X} label="Clear search" tone="muted" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
