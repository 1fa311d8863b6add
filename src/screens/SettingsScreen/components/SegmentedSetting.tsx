import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useSetting} from '@/hooks/useSetting';
import {useUpdateSettings} from '@/hooks/useUpdateSettings';
import type {SettingName, Settings} from '@/models/Settings';

import Segment from './Segment';

export default function SegmentedSetting<Name extends SettingName<string>>({
  name,
  label,
  description,
  optionLabels,
  disabledValue,
}: {
  name: Name;
  label: string;
  description?: string;
  /** In display order. */
  optionLabels: Record<Settings[Name], string>;
  disabledValue?: Settings[Name];
}): ReactElement {
  const selectedValue = useSetting(name);
  const updateSettings = useUpdateSettings();
  const isLocked = useIsLocked();
  return (
    <Row>
      <AppText variant="label">{label}</AppText>
      <Segments role="radiogroup" aria-label={label}>
        <Track />
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <Segment
            key={value}
            label={optionLabel}
            isSelected={value === selectedValue}
            isLocked={isLocked({[name]: value})}
            isDisabled={value === disabledValue}
            onPress={() => updateSettings({[name]: value})}
          />
        ))}
      </Segments>
      {description !== undefined && (
        <Description variant="caption" color="textSecondary">
          {description}
        </Description>
      )}
    </Row>
  );
}

// The segments wrap below the label on a narrow screen or with large text.
const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  row-gap: 2px;
  column-gap: 8px;
  padding: 4px 0;
`;

const Segments = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  max-width: 100%;
  padding: 0 3px;
`;

// Inset, so that the touch targets are taller than the visible control.
const Track = styled.View`
  position: absolute;
  top: 3px;
  right: 0;
  bottom: 3px;
  left: 0;
  border-radius: 14px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Description = styled(AppText)`
  width: 100%;
  margin-bottom: 4px;
`;
