import type {ReactElement} from 'react';

import AppText from '@/components/AppText';
import RowShell from '@/components/RowShell';
import {useRuntime} from '@/hooks/useRuntime';

import SectionShell from '../components/SectionShell';

export default function AboutSection(): ReactElement {
  const {deviceInfo, configuration} = useRuntime().services;
  return (
    <SectionShell title="About">
      <RowShell
        label="Version"
        trailing={
          <AppText color="textSecondary">{deviceInfo.appVersion}</AppText>
        }
      />
      <RowShell
        label="Map credits"
        description={`${configuration.map.attribution}. Map data by OpenStreetMap contributors, under the Open Database License. Drawn with MapLibre.`}
      />
      <RowShell
        label="What leaves your phone"
        description="Only requests for map tiles, which tell the map provider your IP address and roughly where you are, and any message you send us. There are no accounts, ads or analytics."
      />
    </SectionShell>
  );
}
