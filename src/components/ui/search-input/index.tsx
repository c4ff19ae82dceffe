import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {IconButton} from '../icon-button';
import {Input} from '../input';

interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchInput({value, onChangeText, placeholder = 'Search'}: SearchInputProps) {
  return (
    <Input
      {...{placeholder, value, onChangeText}}
      label="Search"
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
