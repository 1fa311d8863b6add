import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import ActionRow from '@/components/ActionRow';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';

/** Replaces a setting's control when all of its other values are locked. */
export default function LockedRow({
  label,
  description,
}: {
  label: string;
  description?: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionRow
      label={label}
      spokenLabel={`${label}, Premium`}
      description={description}
      onPress={() => navigation.navigate('Premium')}
      trailing={
        <Badge>
          <Icon icon={Lock} color="warning" size={13} />
          <AppText
            variant="caption"
            weight="semibold"
            color="warning"
            maxFontSizeMultiplier={1.3}>
            Premium
          </AppText>
        </Badge>
      }
    />
  );
}

const Badge = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 5px;
  padding: 4px 10px;
  border-radius: 16px;
  background-color: ${({theme}) => theme.colors.warningContainer};
`;
