export class TestSignal {
  private value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  getValue() {
    return this.value;
  }

  setValue(value: boolean) {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }

  subscribe = (listener: (value: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.value);
    return () => void this.listeners.delete(listener);
  };
}
