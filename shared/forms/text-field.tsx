import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES } from "@/config/design-tokens";
import { Icon, type IconName } from "@/shared/components/icon";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { IsInSheetContext } from "@/shared/overlays/sheet-body";
import { useColor } from "@/shared/theme/use-color";

import { FieldBox, FieldFrame, type FieldProps } from "./field-frame";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  /** Adds the dollar sign, the money typeface and the decimal keypad. */
  readonly isMoney?: boolean;
  readonly icon?: IconName;
  readonly trailing?: ReactNode;
  readonly inputRef?: (input: TextInput | null | undefined) => void;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isMoney,
  icon,
  trailing,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const color = useColor("text");
  const placeholderColor = useColor("muted");
  const validBorderColor = isFocused ? "$primary" : "$border";
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <FieldBox borderColor={error ? "$danger" : validBorderColor}>
        {icon && <Icon name={icon} color="muted" />}
        {isMoney && (
          <Text aria-hidden variant="moneyMedium" fontSize={20} marginRight={-7}>
            $
          </Text>
        )}
        <Input
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={placeholderColor}
          returnKeyType="done"
          {...(isMoney && { keyboardType: "decimal-pad", selectTextOnFocus: true })}
          {...inputProps}
          style={[styles.input, isMoney && styles.money, { color }]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

interface SearchFieldProps extends TextFieldProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

/** A field whose `label` is its placeholder, with a button that clears it. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = props.value !== "" && (
    <Touchable
      aria-label="Clear text"
      style={styles.clearButton}
      onPress={() => props.onChangeText("")}
    >
      <Icon name="close-circle" size={18} color="muted" />
    </Touchable>
  );
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  money: { fontFamily: FONT_FAMILIES.mono, fontSize: 20 },
  clearButton: { alignItems: "center", marginRight: -12, marginLeft: -8 },
});
