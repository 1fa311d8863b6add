import type {ColorName} from '@/constant/color';
import type {ReadoutTone} from '@/domain/readouts/readouts';

export const TONE_COLORS: Record<ReadoutTone, ColorName> = {
  normal: 'text',
  dimmed: 'textSecondary',
  alert: 'error',
};
