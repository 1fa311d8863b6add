import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from './AppText';
import IconButton from './IconButton';

export default function AppBar({title}: {title: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <Bar>
      <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />
      <AppText variant="appBar" role="heading">
        {title}
      </AppText>
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  min-height: 56px;
  padding: 0 8px;
`;
