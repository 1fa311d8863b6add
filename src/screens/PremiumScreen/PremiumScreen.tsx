import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {isPremiumAtom} from '@/atoms/entitlement';
import ScreenShell from '@/components/ScreenShell';

import ActivationSection from './sections/ActivationSection';
import DeactivationSection from './sections/DeactivationSection';
import FeaturesSection from './sections/FeaturesSection';
import HeaderSection from './sections/HeaderSection';
import LicenseSection from './sections/LicenseSection';
import PurchaseSection from './sections/PurchaseSection';
import StatusAlertSection from './sections/StatusAlertSection';

export default function PremiumScreen(): ReactElement {
  const isPremium = useAtomValue(isPremiumAtom);
  return (
    <ScreenShell title="Premium" scrollsToEndOnKeyboard={!isPremium}>
      <HeaderSection isPremium={isPremium} />
      <StatusAlertSection isPremium={isPremium} />
      <FeaturesSection isPremium={isPremium} />
      {isPremium ? (
        <>
          <LicenseSection />
          <DeactivationSection />
        </>
      ) : (
        <>
          <PurchaseSection />
          <ActivationSection />
        </>
      )}
    </ScreenShell>
  );
}
