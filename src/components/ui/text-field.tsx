import { useLingui } from '@lingui/react/macro';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useDirection } from '@/theme/direction';
import { useTheme } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';

import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { getFontStyle, Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface InputProps extends TextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input with no box or label, for composers. */
export function Input({ variant = 'input', style, ...inputProps }: InputProps) {
  const theme = useTheme();
  const { colors, isDark } = theme;
  // Unlike Text, TextInput takes `textAlign` as a physical side.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const { lineHeight, ...fontStyle } = getFontStyle(theme, variant);
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[
        fontStyle,
        {
          color: colors.text,
          textAlign,
          padding: 0,
          minWidth: 0,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        // On iOS, a line height moves the text of a single-line input off center.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row items-center gap-1">
      <Icon name="alert-circle-outline" size={14} color="danger" />
      <Text variant="meta" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export interface TextFieldProps extends Omit<InputProps, 'accessibilityLabel'> {
  label: string;
  /** Keeps the label for screen readers only, where a heading already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconName;
  /** A control inside the box, such as a Paste link. */
  trailing?: ReactNode;
  /** Draws the box on the surface color, without an outline. */
  isFilled?: boolean;
  /** Classes of the whole field. */
  className?: string;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  isFilled,
  className,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useLingui();
  const { colors, isManga } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="section" color={isManga ? 'text' : 'textSecondary'}>
          {label}
        </Text>
      )}
      <View
        className={mergeClasses(
          'flex-row items-center gap-2 rounded-lg border border-border-strong bg-background px-3',
          isManga ? 'border-2' : isFilled && 'border-surface bg-surface',
          isFocused && !isFilled && !isManga && 'border-accent-text',
          error && 'border-danger',
          inputProps.editable === false && 'opacity-60',
        )}
        // Manga's accent is the color of errors, so focus shows as an ink shadow there.
        style={
          isFocused && isManga && { boxShadow: [{ offsetX: -3, offsetY: 3, color: colors.text }] }
        }
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <Input
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            { flex: 1, minHeight: isFilled ? 42 : 46, paddingVertical: 10 },
            inputProps.multiline && !isFilled && { minHeight: 96 },
            style,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            color="textSecondary"
            accessibilityLabel={
              isRevealed
                ? t({ message: 'Hide', comment: 'Masks the password.' })
                : t({ message: 'Show', comment: 'Reveals the password.' })
            }
            onPress={() => setIsRevealed(!isRevealed)}
            className="-me-3"
          />
        )}
        {trailing}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <Text variant="meta" color="textTertiary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
  className?: string;
}

export function SearchField({ label, ...fieldProps }: SearchFieldProps) {
  const { t } = useLingui();
  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      isFilled
      icon="search-outline"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        fieldProps.value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textSecondary"
            accessibilityLabel={t`Clear search`}
            onPress={() => fieldProps.onChangeText('')}
            className="-my-1 -me-3"
          />
        )
      }
      {...fieldProps}
    />
  );
}
