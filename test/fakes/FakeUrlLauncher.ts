import type {UrlLauncher} from '@/services/Services';

import {ChangeEmitter} from './ChangeEmitter';

export class FakeUrlLauncher extends ChangeEmitter implements UrlLauncher {
  hasHandler = true;
  openedUrl: string | null = null;

  async openUrl(url: string): Promise<void> {
    if (!this.hasHandler) {
      throw new Error('No handler for the URL.');
    }
    this.openedUrl = url;
    this.emitChange();
  }
}
