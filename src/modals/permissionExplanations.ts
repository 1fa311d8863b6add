import type {LucideIcon} from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';

import type {Permission} from '@/models/Permission';

interface PermissionExplanation {
  icon: LucideIcon;
  title: string;
  reason: string;
  instruction: string;
  /** Replaces `instruction` when Android no longer shows its dialog or page. */
  blockedInstruction: string;
  confirmLabel: string;
}

export const PERMISSION_EXPLANATIONS: Record<
  Permission,
  PermissionExplanation
> = {
  preciseLocation: {
    icon: MapPin,
    title: 'Why location?',
    reason:
      'Your position, speed, direction and altitude all come from GPS. Porthole uses it only while the map is on screen and keeps no history.',
    instruction: 'Choose “Precise” and “While using the app”.',
    blockedInstruction:
      'Android won’t ask again. In Porthole’s settings open Permissions, then Location, allow it and switch on “Use precise location”.',
    confirmLabel: 'Allow location',
  },
  backgroundLocation: {
    icon: MapPin,
    title: 'Why location all the time?',
    reason:
      'It lets the map find you when it starts by itself, after you switch on your phone or Android restarts it. GPS still runs only while the map is on screen.',
    instruction: 'Choose “Allow all the time”.',
    blockedInstruction:
      'In Porthole’s settings open Permissions, then Location, and choose “Allow all the time”.',
    confirmLabel: 'Continue',
  },
  notifications: {
    icon: Bell,
    title: 'Why notifications?',
    reason:
      'One silent notification lets you show, pause or stop the map from any app.',
    instruction: 'Choose “Allow”.',
    blockedInstruction: 'Switch on notifications on the page that opens.',
    confirmLabel: 'Continue',
  },
  overlay: {
    icon: PictureInPicture2,
    title: 'Why draw over apps?',
    reason:
      'Android only lets a window float above other apps with this permission. Porthole can’t see what is underneath it.',
    instruction:
      'Find Porthole in the list that opens and switch it on. If the switch is greyed out, first choose “Allow restricted settings” in the menu of Porthole’s app info. Android Go phones don’t offer it.',
    blockedInstruction:
      'This phone doesn’t offer the permission. That is usual with Android Go.',
    confirmLabel: 'Open settings',
  },
  batteryExclusion: {
    icon: BatteryCharging,
    title: 'Why lift battery limits?',
    reason:
      'To save power, Android closes apps that run for a long time. That would take your map away in the middle of a trip.',
    instruction:
      'Choose “Allow”. Some phones have a second switch: “Never sleeping apps” on Samsung, “Autostart” on Xiaomi, “App launch” on Huawei.',
    blockedInstruction:
      'In your phone’s settings open Apps, Porthole, Battery, and choose “Unrestricted”.',
    confirmLabel: 'Continue',
  },
};

export const APPROXIMATE_LOCATION_EXPLANATION: PermissionExplanation = {
  ...PERMISSION_EXPLANATIONS.preciseLocation,
  title: 'Why precise location?',
  reason:
    'Approximate location can be off by more than a kilometre. That is too rough for a street map, and it gives no speed or direction.',
  instruction: 'Choose “Change to precise location”.',
};
