import { MAX_SEARCH_LENGTH } from '@treadcast/common';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { tw, colors } = useTheme();
  return (
    <View
      style={tw`mx-4 mb-3 flex-row items-center rounded-full border border-outline bg-surface pl-4`}
    >
      <Search size={20} color={colors.muted} />
      <TextInput
        aria-label="Search by name or town"
        placeholder="Name or town"
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        style={tw`min-h-11 min-w-0 flex-1 px-2 py-2 font-body text-[16px] text-foreground`}
      />
      {value !== '' && <IconButton Icon={X} label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}
