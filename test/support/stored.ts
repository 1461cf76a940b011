export const keyOf = (name) => `sorrel.${name}`;

export const envelope = (data, version = 1) => JSON.stringify({ version, data });

/** Storage contents from values by record type. A string is stored as it is, to make a fault. */
export function diskWith(values) {
  return new Map(
    Object.entries(values).map(([name, value]) => [
      keyOf(name),
      typeof value === 'string' ? value : envelope(value),
    ]),
  );
}

/** Storage contents from a file in `test/fixtures`. */
export function diskFrom(fixture) {
  return new Map(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]));
}

export function storedIn({ disk }, name) {
  return JSON.parse(disk.get(keyOf(name)) ?? '{}').data;
}

export function backupsIn({ disk }, name) {
  return [...disk].filter(([key]) => key.startsWith(`${keyOf(name)}.`)).map(([, text]) => text);
}

/** Makes one kind of call fail for the keys that match. Gives a function that ends the fault. */
export function breakStorage(storage, failing, keys = /./) {
  storage.before = (call, key) => {
    if (call === failing && keys.test(key)) throw new Error(`Could not ${call} ${key}`);
  };
  return () => {
    storage.before = () => undefined;
  };
}

/** Makes each write take as long as `msFor` says, given how many came before it. */
export function slowWrites(storage, msFor) {
  let writes = 0;
  storage.before = (call) =>
    call === 'read' || new Promise((resolve) => setTimeout(resolve, msFor(writes++)));
}
