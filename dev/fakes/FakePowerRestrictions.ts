import {
  POWER_RESTRICTIONS,
  type PowerRestriction,
  type PowerRestrictions,
} from '@/runtime/Services';

/** As on a phone, opening the settings changes nothing, and a change is not announced. */
export class FakePowerRestrictions implements PowerRestrictions {
  readonly activeRestrictions = new Set<PowerRestriction>();
  readonly openedSettings: PowerRestriction[] = [];

  async getActiveRestrictions(): Promise<PowerRestriction[]> {
    return POWER_RESTRICTIONS.filter((restriction) => this.activeRestrictions.has(restriction));
  }

  async openSettings(restriction: PowerRestriction): Promise<void> {
    this.openedSettings.push(restriction);
  }

  setRestriction(restriction: PowerRestriction, isActive: boolean): void {
    if (isActive) this.activeRestrictions.add(restriction);
    else this.activeRestrictions.delete(restriction);
  }
}
