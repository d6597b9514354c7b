/** Names a stored value of type `Value`, which must survive a JSON round trip. */
export interface StorageEntry<Value> {
  key: string;
  /** Increase it when `Value` changes shape: a value stored under another version is not read. */
  version: number;
  /** Never set. It ties the entry to its value type. */
  valueType?: Value;
}
