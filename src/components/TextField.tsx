import type {ReactElement, ReactNode, Ref} from 'react';
import {useState} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import type {ColorName} from '@/constant/color';
import {FONTS} from '@/constant/font';

import AppText from './AppText';
import ErrorMessage from './ErrorMessage';

export default function TextField({
  label,
  lengthLimit,
  isCounterVisible = false,
  errorMessage,
  trailing,
  ...inputProps
}: TextInputProps & {
  label: string;
  value: string;
  lengthLimit: number;
  isCounterVisible?: boolean;
  errorMessage?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}): ReactElement {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? 'brand' : 'track';
  return (
    <Field>
      <Header>
        <AppText variant="title">{label}</AppText>
        {isCounterVisible && (
          <AppText
            variant="caption"
            color="textSecondary">{`${inputProps.value.length} / ${lengthLimit}`}</AppText>
        )}
      </Header>
      <Outline $color={errorMessage ? 'error' : idleBorderColor}>
        <Input
          aria-label={label}
          // One extra character reveals an oversized paste without laying all of it out.
          maxLength={lengthLimit + 1}
          placeholderTextColor={colors.textSecondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </Outline>
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </Field>
  );
}

const Field = styled.View`
  gap: 8px;
`;

const Header = styled.View`
  flex-direction: row;
  align-items: baseline;
  justify-content: space-between;
`;

const Outline = styled.View<{$color: ColorName}>`
  flex-direction: row;
  align-items: center;
  border: 1px solid ${({theme, $color}) => theme.colors[$color]};
  border-radius: 14px;
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${({multiline}) => (multiline ? 120 : 50)}px;
  padding: 13px 14px;
  color: ${({theme}) => theme.colors.text};
  font-family: ${FONTS.regular};
  font-size: 16px;
`;
