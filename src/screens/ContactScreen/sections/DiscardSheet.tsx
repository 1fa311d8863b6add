import type {NavigationAction} from '@react-navigation/native';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import ConfirmationSheet from '@/modals/ConfirmationSheet';

/** Intercepts leaving the screen while `hasUnsentText` is true. */
export default function DiscardSheet({
  hasUnsentText,
}: {
  hasUnsentText: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsentText, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon={Trash}
      title="Discard your message?"
      paragraphs={['It hasn’t been sent yet.']}
      cancelLabel="Keep writing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
