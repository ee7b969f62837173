import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';

import { ChangeEmitter } from '../../dev/fakes/ChangeEmitter';

export class FakeAppState extends ChangeEmitter implements AppStateMonitor {
  private isForeground = true;

  isInForeground() {
    return this.isForeground;
  }

  setForeground(isForeground: boolean) {
    if (this.isForeground === isForeground) return;
    this.isForeground = isForeground;
    this.emitChange();
  }
}
