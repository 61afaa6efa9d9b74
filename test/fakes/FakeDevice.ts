export class FakeDevice {
  isTablet = false;
  appVersion = '1.0.0';
  battery = {levelPercent: 100, isUnplugged: false};
  listeners = new Set();

  watchBattery(onChange) {
    this.listeners.add(onChange);
    onChange(this.battery);
    return () => this.listeners.delete(onChange);
  }

  setBattery(battery) {
    this.battery = battery;
    this.listeners.forEach(onChange => onChange(battery));
  }
}
