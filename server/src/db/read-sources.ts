import { type KyselyPlugin, type OperationNode, RawNode, TableNode } from 'kysely';

import type { StudioRow } from './tables/accounts';

/** These hold no table that the query does not also read from. */
const LEAVES = new Set(['ReferenceNode', 'ValueNode', 'PrimitiveValueListNode']);

/** Notes which tables a reply was read from, so that a phone knows which writes outdate it. */
export class ReadRecorder implements KyselyPlugin {
  /** Null if a query named a table in raw SQL. */
  tables: Set<string> | null = new Set();

  /** The balance is the one column of the studio whose change does not outdate everything. */
  watching(studio: StudioRow): StudioRow {
    const balance = (): number => {
      this.tables?.add('studios');
      return studio.credit_balance;
    };
    return Object.defineProperty({ ...studio }, 'credit_balance', { get: balance });
  }

  transformQuery: KyselyPlugin['transformQuery'] = ({ node }) => {
    this.visit(node);
    return node;
  };

  transformResult: KyselyPlugin['transformResult'] = ({ result }) => Promise.resolve(result);

  private visit(part: unknown): void {
    if (typeof part !== 'object' || part === null) return;
    const node = part as OperationNode;
    if (LEAVES.has(node.kind)) return;
    if (TableNode.is(node)) {
      this.tables?.add(node.table.identifier.name);
      return;
    }
    if (RawNode.is(node) && /\b(from|join)\s+\w/i.test(node.sqlFragments.join('?'))) {
      this.tables = null;
    }
    for (const inner of Object.values(part)) this.visit(inner);
  }
}
