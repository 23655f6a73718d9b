/** A value's JSON, which is sent as it stands. */
export class WrittenJson<Value> {
  constructor(readonly text: string) {}

  read() {
    return JSON.parse(this.text) as Value;
  }
}
