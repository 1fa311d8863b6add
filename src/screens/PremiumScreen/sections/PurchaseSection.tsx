import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useState} from 'react';

import Button from '@/components/Button';
import ErrorMessage from '@/components/ErrorMessage';
import VerticalStack from '@/components/VerticalStack';
import {useRuntime} from '@/hooks/useRuntime';

export default function PurchaseSection(): ReactElement {
  const {entitlementService} = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);

  function startPurchase(): void {
    setHasFailed(false);
    entitlementService.startPurchase().catch(() => setHasFailed(true));
  }

  return (
    <VerticalStack $gap={8}>
      <Button label="Buy Premium" icon={ExternalLink} onPress={startPurchase} />
      {hasFailed && (
        <ErrorMessage message="Couldn’t open the checkout page. Check that a web browser is installed." />
      )}
    </VerticalStack>
  );
}
