/** A value's JSON, which is sent as it stands. */
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- It ties a reply to its contract.
export class WrittenJson<Value> {
  constructor(readonly text: string) {}

  read() {
    return JSON.parse(this.text) as Value;
  }
}
