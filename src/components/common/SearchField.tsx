import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <View className="mx-4 mb-1.5 mt-1 flex-row items-center gap-2 rounded-full border border-border bg-card pl-3.5">
      <Icon icon={Search} tone="muted" size={18} />
      <TextField
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 p-0 text-body"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="muted"
          size={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
