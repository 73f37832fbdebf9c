import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { joinClassNames } from './joinClassNames';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  className?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  className,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={joinClassNames(
        'min-h-[46px] flex-row items-center rounded-control border bg-surface pl-3',
        isFocused ? 'border-primary' : 'border-outline',
        className,
      )}
    >
      <Icon name="search-outline" size={18} tone="onSurfaceSubtle" />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="flex-1 self-stretch py-2 pl-2 pr-1"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="onSurfaceSubtle"
          label={t('ui.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
