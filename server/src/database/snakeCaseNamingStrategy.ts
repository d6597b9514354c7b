import { DefaultNamingStrategy } from 'typeorm';

export function convertToSnakeCase(propertyName: string): string {
  return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Names the column of `tempMin` as `temp_min`. Table names are explicit. */
export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string): string {
    return convertToSnakeCase(propertyName);
  }
}
