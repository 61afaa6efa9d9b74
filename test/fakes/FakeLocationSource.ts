export class FakeLocationSource {
  availability = 'available';
  listeners = new Set();

  async getAvailability() {
    return this.availability;
  }

  watchFixes(onFix) {
    this.listeners.add(onFix);
    return () => this.listeners.delete(onFix);
  }

  emitFix(fix) {
    this.listeners.forEach(onFix => onFix(fix));
  }
}
