/** The commands that Kotlin delivers. `restore` resumes the stored state after a restart. */
export type ServiceCommand =
  'start' | 'restore' | 'toggle' | 'show' | 'hide' | 'pause' | 'resume';

export type OverlayCommand = ServiceCommand | 'iconify' | 'deiconify' | 'stop';

export interface CommandEvent {
  command: ServiceCommand;
  /** Whether the service was running before it received `command`. */
  wasServiceRunning: boolean;
}
