import { DefaultNamingStrategy, type Table } from 'typeorm';

function nameOf(
  table: Table | string,
  columns: string[],
  suffix: string
): string {
  return [
    typeof table === 'string' ? table : table.name,
    ...columns,
    suffix,
  ].join('_');
}

/** PostgreSQL's own habits: snake_case, and constraint names that can be read. */
export class PostgresNaming extends DefaultNamingStrategy {
  override columnName(property: string): string {
    return property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }

  override primaryKeyName(table: Table | string): string {
    return nameOf(table, [], 'pkey');
  }

  override foreignKeyName(table: Table | string, columns: string[]): string {
    return nameOf(table, columns, 'fkey');
  }

  override uniqueConstraintName(
    table: Table | string,
    columns: string[]
  ): string {
    return nameOf(table, columns, 'key');
  }

  override indexName(table: Table | string, columns: string[]): string {
    return nameOf(table, columns, 'idx');
  }
}
