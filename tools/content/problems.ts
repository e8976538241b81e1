// Collects the errors in content tables, so that one build reports all of them.

export interface RowLocation {
  /** "file:line" */
  location: string;
}

export class ContentError extends Error {}

export class ProblemList {
  private readonly messages: string[] = [];

  add(row: RowLocation, message: string): void {
    this.messages.push(`${row.location}: ${message}`);
  }

  throwIfAny(): void {
    if (this.messages.length > 0) throw new ContentError(this.messages.join('\n'));
  }

  /** Reports each row whose key an earlier row has. `label` names the key in the message. */
  checkUnique<Row extends RowLocation>(
    rows: readonly Row[],
    label: string,
    getKey: (row: Row) => string,
  ): void {
    const locationsByKey = new Map<string, string>();
    for (const row of rows) {
      const key = getKey(row);
      const firstLocation = locationsByKey.get(key);
      if (firstLocation) this.add(row, `repeated ${label} "${key}", first at ${firstLocation}`);
      else locationsByKey.set(key, row.location);
    }
  }
}
