export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Groups `items` by key, keeping their order. */
export function groupBy<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexBy<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, T> {
  return new Map(items.map((item) => [getKey(item), item]));
}

export function getRequired<T>(recordsById: ReadonlyMap<string, T>, id: string): T {
  const record = recordsById.get(id);
  if (record === undefined) {
    throw new Error(`recordsById has no record with id=${id}`);
  }
  return record;
}

/** Caches the result of `compute` for each immutable `input` until that input is collected. */
export function memoizeByIdentity<I extends object, O>(compute: (input: I) => O): (input: I) => O {
  const cache = new WeakMap<I, O>();
  return (input) => {
    let output = cache.get(input);
    if (output === undefined) {
      output = compute(input);
      cache.set(input, output);
    }
    return output;
  };
}

/** Like `memoizeByIdentity`, but recomputes when `argument` differs from the input's last one. */
export function memoizeLatest<I extends object, A, O>(
  compute: (input: I, argument: A) => O,
  isEqual: (first: A, second: A) => boolean = Object.is,
): (input: I, argument: A) => O {
  const cache = new WeakMap<I, { argument: A; output: O }>();
  return (input, argument) => {
    const entry = cache.get(input);
    if (entry && isEqual(entry.argument, argument)) {
      return entry.output;
    }
    const output = compute(input, argument);
    cache.set(input, { argument, output });
    return output;
  };
}

/** Caches every result of `compute` for the life of the process. */
export function memoizeByValue<Inputs extends (string | number)[], O>(
  compute: (...inputs: Inputs) => O,
): (...inputs: Inputs) => O {
  const cache = new Map<string, O>();
  return (...inputs) => {
    const cacheKey = inputs.join();
    const output = cache.get(cacheKey) ?? compute(...inputs);
    cache.set(cacheKey, output);
    return output;
  };
}
