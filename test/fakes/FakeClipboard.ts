import type {Clipboard} from '@/services/Services';

export class FakeClipboard implements Clipboard {
  text = '';

  async getString(): Promise<string> {
    return this.text;
  }

  setString(text: string): void {
    this.text = text;
  }
}
