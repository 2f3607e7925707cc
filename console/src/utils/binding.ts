/** A reason for each input at fault, by its path, such as `fields.2.label`. */
export type Faults = Record<string, string>;

/** All that an input needs of its place in a form. */
export interface Bound<Value> {
  readonly value: Value;
  /** The first fault here or anywhere beneath. */
  readonly error?: string;
  set(value: Value): void;
}

export const isWithin = (path: string, outer: string): boolean =>
  outer === '' || path === outer || path.startsWith(`${outer}.`);

function withPart<Value, Key extends keyof Value>(whole: Value, key: Key, part: Value[Key]): Value {
  if (Array.isArray(whole)) return whole.with(Number(key), part) as Value;
  const next = { ...whole, [key]: part };
  if (part === undefined) delete next[key];
  return next;
}

/** A typed place in a form's value. It knows its path, so the server's faults find their inputs. */
export class Binding<Value> implements Bound<Value> {
  constructor(
    readonly value: Value,
    private readonly write: (value: Value, changedPath: string) => void,
    private readonly faults: Faults = {},
    private readonly path = '',
  ) {}

  get error(): string | undefined {
    return Object.entries(this.faults).find(([path]) => isWithin(path, this.path))?.[1];
  }

  /** A fault of this list or entry as a whole, which none of its inputs would show. */
  get ownError(): string | undefined {
    return this.faults[this.path];
  }

  set(value: Value): void {
    this.write(value, this.path);
  }

  patch(parts: Partial<Value>): void {
    this.set({ ...this.value, ...parts });
  }

  at<Key extends keyof Value>(key: Key): Binding<Value[Key]> {
    return new Binding(
      this.value[key],
      (part, changedPath) => this.write(withPart(this.value, key, part), changedPath),
      this.faults,
      this.path ? `${this.path}.${String(key)}` : String(key),
    );
  }

  /** The same place, seen as another value. `store` turns that back. */
  seenAs<View>(view: View, store: (view: View) => Value): Binding<View> {
    const write = (next: View, changedPath: string) => this.write(store(next), changedPath);
    return new Binding(view, write, this.faults, this.path);
  }

  or(fallback: NonNullable<Value>): Binding<NonNullable<Value>> {
    return this.seenAs(this.value ?? fallback, (value) => value);
  }
}
